import { useTranslation } from 'react-i18next';

import { ListRow, PlayerRow, SelectionMark } from '../../../components';
import { joinDetails } from '../../../utils';
import { formatLevelAndCity, formatMemberNumber } from '../memberText';

const STATUS_STYLES = {
  ambiguous: { icon: 'account-question', tone: 'warning' },
  unreadable: { icon: 'alert-outline', tone: 'warning' },
  new: { icon: 'email-plus-outline', tone: 'accent' },
  member: { icon: 'account-check', tone: 'success' },
  invited: { icon: 'email-check-outline', tone: 'neutral' },
  duplicate: { icon: 'content-copy', tone: 'neutral' },
};

export function ImportPreviewRow({ row, chosenPlayer, onChoosePlayer, onOpenCandidates }) {
  const { t } = useTranslation('members', { keyPrefix: 'import.row' });
  const { status, name, candidates, recognizedName, rowNumber, otherRowNumber } = row;
  const numberText = formatMemberNumber(row.memberNumber);

  function renderPlayerRow(player, rowProps) {
    return (
      <PlayerRow
        player={player}
        title={joinDetails(name, numberText)}
        subtitle={joinDetails(player.displayName, formatLevelAndCity(player))}
        {...rowProps}
      />
    );
  }

  if (candidates.length === 1) {
    return renderPlayerRow(candidates[0], {
      role: 'checkbox',
      isSelected: Boolean(chosenPlayer),
      onPress: () => onChoosePlayer(row, chosenPlayer ? null : candidates[0]),
    });
  }
  if (chosenPlayer) {
    return renderPlayerRow(chosenPlayer, {
      trailing: <SelectionMark isSelected />,
      onPress: () => onOpenCandidates(row),
    });
  }
  if (status === 'ambiguous') {
    return (
      <ListRow
        {...STATUS_STYLES.ambiguous}
        title={joinDetails(name, numberText)}
        subtitle={t('choose', { total: candidates.length })}
        onPress={() => onOpenCandidates(row)}
      />
    );
  }
  if (status === 'unreadable' || status === 'duplicate') {
    return (
      <ListRow
        {...STATUS_STYLES[status]}
        title={joinDetails(t('number', { rowNumber }), name)}
        subtitle={t(row.cause ?? 'duplicate', { otherRowNumber })}
      />
    );
  }
  const aliasText = recognizedName && recognizedName !== name && t('knownAs', { recognizedName });
  return (
    <ListRow
      {...STATUS_STYLES[status]}
      title={name}
      subtitle={joinDetails(numberText, aliasText)}
    />
  );
}
