import { useTranslation } from 'react-i18next';

import { useDeleteClosureMutation } from '../../../api';
import { Button, ListGroup, ListRow, Sheet, showSuccessToast } from '../../../components';
import { useSubmit } from '../../../hooks';
import { formatDate } from '../../../utils';
import { formatClosureCourts, formatClosurePeriod, formatClosureRepetition } from '../closureText';

function ReopenButton({ closureId, periodId, onReopened, ...buttonProps }) {
  const { t } = useTranslation('courts');
  const [deleteClosure] = useDeleteClosureMutation();
  const { submit, isPending } = useSubmit(async () => {
    await deleteClosure({ id: closureId, periodId }).unwrap();
    showSuccessToast(t('closures.reopened'));
    onReopened();
  });
  return <Button isPending={isPending} onPress={submit} {...buttonProps} />;
}

export function ClosureSheet({ closure, courts, timeZone, onClose }) {
  const { t } = useTranslation('courts');
  const hasEnded = Date.parse(closure.end) <= Date.now();
  const date = formatDate(closure.start, { timeZone, isInline: true });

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
        <ReopenButton
          label={closure.repeatUntil ? t('closures.reopenOnce', { date }) : t('closures.reopen')}
          closureId={closure.id}
          periodId={closure.periodId}
          onReopened={onClose}
        />
      )}
      {closure.repeatUntil && (
        <ReopenButton
          variant="secondary"
          label={t('closures.reopenAll')}
          closureId={closure.id}
          onReopened={onClose}
        />
      )}
    </Sheet>
  );
}
