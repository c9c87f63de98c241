import { useGetBookingsOverviewQuery, useListCourtsQuery } from '../../api';

/** Returns the court counts and today's occupancy. Each value is undefined until it has loaded. */
export function useCourtSummary(clubId) {
  const { data: courtPage } = useListCourtsQuery({ id: clubId });
  const { data: overview } = useGetBookingsOverviewQuery({ id: clubId });
  return {
    activeCourtCount: courtPage?.items.filter((court) => court.active).length,
    disabledCourtCount: courtPage?.items.filter((court) => !court.active).length,
    occupancyPercent: overview?.occupancyPercent,
  };
}
