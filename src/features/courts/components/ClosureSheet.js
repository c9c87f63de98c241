import { useTranslation } from 'react-i18next';

import { useDeleteClosureMutation } from '../../../api';
import {
  Button,
  ListGroup,
  ListRow,
  Sheet,
  showSuccessToast,
  useConfirmation,
} from '../../../components';
import { useSubmit } from '../../../hooks';
import { formatDate } from '../../../utils';
import { formatClosureCourts, formatClosurePeriod, formatClosureRepetition } from '../closureText';

/** Reopens the closure's period `periodId`, or with none every period that has not ended. */
function useReopening({ closureId, periodId, onReopened }) {
  const { t } = useTranslation('courts');
  const [deleteClosure] = useDeleteClosureMutation();
  return useSubmit(async () => {
    await deleteClosure({ id: closureId, periodId }).unwrap();
    showSuccessToast(t('closures.reopened'));
    onReopened();
  });
}

export function ClosureSheet({ closure, courts, timeZone, onClose }) {
  const { t } = useTranslation('courts');
  const hasEnded = Date.parse(closure.end) <= Date.now();
  const date = formatDate(closure.start, { timeZone, isInline: true });
  const requestConfirmation = useConfirmation();
  const reopenOptions = { closureId: closure.id, onReopened: onClose };
  const periodReopening = useReopening({ ...reopenOptions, periodId: closure.periodId });
  const seriesReopening = useReopening(reopenOptions);

  async function confirmSeriesReopening() {
    const isConfirmed = await requestConfirmation({
      title: t('closures.reopenAllTitle'),
      message: t('closures.reopenAllMessage', { label: closure.label }),
      confirmLabel: t('closures.reopenAll'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await seriesReopening.submit();
    }
  }

  return (
    <Sheet isOpen title={closure.label} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="calendar-lock-outline"
          tone="warning"
          title={formatClosurePeriod(closure, timeZone)}
          subtitle={formatClosureRepetition(closure)}
        />
        <ListRow
          icon="tennis"
          tone="neutral"
          title={t('closures.courtCount', { count: closure.courtIds.length })}
          subtitle={formatClosureCourts(closure, courts)}
        />
      </ListGroup>
      {!hasEnded && (
        <Button
          label={closure.repeatUntil ? t('closures.reopenOnce', { date }) : t('closures.reopen')}
          isPending={periodReopening.isPending}
          onPress={periodReopening.submit}
        />
      )}
      {closure.repeatUntil && (
        <Button
          variant="secondary"
          label={t('closures.reopenAll')}
          isPending={seriesReopening.isPending}
          onPress={confirmSeriesReopening}
        />
      )}
    </Sheet>
  );
}
