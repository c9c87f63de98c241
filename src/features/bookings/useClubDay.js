import { useState } from 'react';

import { useGetClubQuery } from '../../api';
import { getDayKey } from '../../utils';

/** Holds the selected `day` of a club's calendar. It starts as `today` in the club's time zone. */
export function useClubDay(clubId, { allowsPastDays = false } = {}) {
  const { data: club } = useGetClubQuery({ id: clubId });
  const [selectedDay, selectDay] = useState(null);
  const today = getDayKey(Date.now(), { timeZone: club?.timeZone });
  // The selected day can pass while the screen stays open.
  const day = selectedDay && (allowsPastDays || selectedDay > today) ? selectedDay : today;
  return { club, today, day, selectDay };
}
