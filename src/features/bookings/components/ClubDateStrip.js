import { DateStrip } from '../../../components';
import { createMoment, listDayKeys } from '../../../utils';

const LOADING_DAY_COUNT = 14;
const MAX_DAY_COUNT = 90;

/** Offers the days from `firstDay` to `lastBookableDay`, which is undefined until a day has loaded. */
export function ClubDateStrip({ firstDay, lastBookableDay, value, onChange }) {
  const dayCount = lastBookableDay
    ? createMoment(lastBookableDay).diff(createMoment(firstDay), 'days') + 1
    : LOADING_DAY_COUNT;
  const days = listDayKeys({ start: firstDay, dayCount: Math.min(dayCount, MAX_DAY_COUNT) });
  return <DateStrip days={days} value={value} onChange={onChange} />;
}
