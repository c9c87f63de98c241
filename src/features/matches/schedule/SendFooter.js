import { useTranslation } from 'react-i18next';

import { Button, Text } from '../../../components';
import { formatDateTime, getFirstName, joinDetails } from '../../../utils';
import { isInPast } from '../matchDisplay';

export function SendFooter({ draft, recipient, ...buttonProps }) {
  const { t } = useTranslation('matches');
  const { suggestionsQuery, scheduledAt, court, place, isReady } = draft;
  const isConfirmationRequest = recipient.kind === 'player' && isReady && isInPast(scheduledAt);

  function formatSummary() {
    const { opponent } = suggestionsQuery.currentData;
    return joinDetails(
      opponent ? getFirstName(opponent) : t(`recipient.${recipient.kind}`),
      formatDateTime(scheduledAt),
      court?.courtName ?? (place.trim() || t('fields.toBeAgreed')),
    );
  }

  return (
    <>
      {isReady && (
        <Text variant="caption" color="textMuted" align="center" numberOfLines={1}>
          {formatSummary()}
        </Text>
      )}
      <Button
        label={t(`schedule.send.${isConfirmationRequest ? 'played' : recipient.kind}`)}
        icon="send"
        isDisabled={!isReady}
        {...buttonProps}
      />
    </>
  );
}
