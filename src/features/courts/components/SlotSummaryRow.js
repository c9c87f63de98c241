import { ListRow } from '../../../components';
import { formatCourt, formatSlotPeriod } from '../../bookings';

export function SlotSummaryRow({ court, period, timeZone }) {
  return (
    <ListRow
      icon="calendar-check"
      title={formatSlotPeriod({ ...period, timeZone })}
      subtitle={formatCourt({ courtName: court.name, surface: court.surface })}
    />
  );
}
