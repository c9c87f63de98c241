import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { object } from 'yup';

import { useGetMatchSuggestionsQuery, useListMatchCourtsQuery } from '../../../api';
import { createMoment, createTextSchema } from '../../../utils';
import { isInPast } from '../matchDisplay';
import { createMatchTimeSchema, MAX_NOTE_LENGTH, MAX_PLACE_LENGTH } from '../matchLimits';
import { buildSuggestedValues, findSelectedCourt, isCourtUsableAt } from './matchDraft';

function createMatchSchema(period) {
  return object({
    scheduledAt: createMatchTimeSchema(period),
    place: createTextSchema({ maxLength: MAX_PLACE_LENGTH }),
    note: createTextSchema({ maxLength: MAX_NOTE_LENGTH }),
  });
}

/** Hides suggestions that were cached before `openedAt`, because their times may have passed. */
function useFreshSuggestionsQuery({ opponentId, openedAt }) {
  const query = useGetMatchSuggestionsQuery({ opponentId });
  const isStale = query.fulfilledTimeStamp < openedAt;
  return isStale ? { ...query, currentData: undefined } : query;
}

/** Lists the user's bookings, and the free courts at or near `scheduledAt`. */
function useCourts({ suggestions, scheduledAt }) {
  const isUpcoming = Boolean(suggestions && scheduledAt) && !isInPast(scheduledAt);
  const isCustomTime = isUpcoming && !suggestions.times.includes(scheduledAt);
  const courtsQuery = useListMatchCourtsQuery({ scheduledAt }, { skip: !isCustomTime });
  if (!isUpcoming) {
    return { courts: [], isLoadingCourts: false };
  }

  const freeCourts = isCustomTime
    ? (courtsQuery.currentData?.items ?? [])
    : suggestions.freeCourts.filter((court) => isCourtUsableAt(court, scheduledAt));
  const hasBooking = suggestions.bookings.some((court) => isCourtUsableAt(court, scheduledAt));
  return {
    courts: hasBooking ? suggestions.bookings : [...freeCourts, ...suggestions.bookings],
    isLoadingCourts: !hasBooking && courtsQuery.isFetching && !courtsQuery.currentData,
  };
}

/**
 * The Schedule match form. A field follows the suggestions until the user changes it.
 * `requestedTime` takes precedence over the suggested times.
 */
export function useMatchDraft({ recipient, bookingId, requestedTime, period }) {
  const [openedAt] = useState(Date.now);
  const suggestionsQuery = useFreshSuggestionsQuery({ opponentId: recipient.playerId, openedAt });
  const suggestions = suggestionsQuery.currentData;
  const initialTime =
    period === 'past'
      ? createMoment(openedAt).subtract(2, 'hours').startOf('hour').toISOString()
      : requestedTime;

  const form = useForm({
    resolver: yupResolver(createMatchSchema(period)),
    values: buildSuggestedValues({ suggestions, bookingId, initialTime }),
    resetOptions: { keepDirtyValues: true },
  });
  const [scheduledAt, courtKey] = useWatch({
    control: form.control,
    name: ['scheduledAt', 'courtKey'],
  });
  const { courts, isLoadingCourts } = useCourts({ suggestions, scheduledAt });

  return {
    form,
    suggestionsQuery,
    scheduledAt,
    requestedTime,
    courts,
    court: findSelectedCourt({ courts, courtKey, scheduledAt }),
    isReady: Boolean(suggestions && scheduledAt) && !isLoadingCourts,
  };
}
