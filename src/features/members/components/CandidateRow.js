import { useTranslation } from 'react-i18next';

import { PlayerRow, Tag } from '../../../components';
import { formatLevelAndCity } from '../memberText';

export function CandidateRow({ player, isSelected, onToggle }) {
  const { t } = useTranslation('members');
  const subtitle = formatLevelAndCity(player);

  if (player.membership !== 'none') {
    const tag = <Tag label={t(`register.membership.${player.membership}`)} />;
    return <PlayerRow player={player} subtitle={subtitle} trailing={tag} />;
  }
  return (
    <PlayerRow
      player={player}
      subtitle={subtitle}
      role="checkbox"
      isSelected={isSelected}
      onPress={() => onToggle(player)}
    />
  );
}
