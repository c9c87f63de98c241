import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Text, useDiscardGuard } from '../../../components';
import { formatDateTime, getFirstName, joinDetails } from '../../../utils';
import { isInPast } from '../matchDisplay';
import { useSendInvitation } from './useSendInvitation';

/** Subscribes to the typed fields itself, so that a keystroke does not re-render the screen. */
export function SendFooter({ draft, recipient }) {
  const { t } = useTranslation('matches');
  const { form, suggestionsQuery, scheduledAt, court, isReady } = draft;
  const place = useWatch({ control: form.control, name: 'place' });
  const { dirtyFields } = useFormState({ control: form.control });
  const allowLeave = useDiscardGuard(Boolean(dirtyFields.place || dirtyFields.note));
  const { submit, isPending } = useSendInvitation({ recipient, court, onSent: allowLeave });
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
        isPending={isPending}
        onPress={form.handleSubmit(submit)}
      />
    </>
  );
}
