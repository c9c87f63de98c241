import { useTranslation } from 'react-i18next';

import { getPlayerName } from '../../utils';
import { Avatar } from '../display/Avatar';
import { ListRow } from './ListRow';

export function PlayerRow({ player, ...rowProps }) {
  const { t } = useTranslation('common');
  return (
    <ListRow
      leading={<Avatar player={player} />}
      title={getPlayerName(player)}
      subtitle={player?.level && t(`level.${player.level}`)}
      {...rowProps}
    />
  );
}
