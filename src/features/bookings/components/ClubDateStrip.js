import { DateStrip } from '../../../components';
import { createMoment, listDayKeys } from '../../../utils';

const LOADING_DAY_COUNT = 14;

/** Offers the days from `today` to `lastBookableDay`, which is undefined until a day has loaded. */
export function ClubDateStrip({ today, lastBookableDay, value, onChange }) {
  const dayCount = lastBookableDay
    ? createMoment(lastBookableDay).diff(createMoment(today), 'days') + 1
    : LOADING_DAY_COUNT;
  return (
    <DateStrip days={listDayKeys({ start: today, dayCount })} value={value} onChange={onChange} />
  );
}
