import { skipToken } from '@reduxjs/toolkit/query';

import { useListCitiesQuery } from '../../api';
import { countCodePoints, getDeviceTimeZone } from '../../utils';
import { MAX_CITY_LENGTH } from './profileForm';

/** Queries city suggestions. The query is skipped while `searchText` is empty or too long. */
export function useCitySuggestions(searchText) {
  const isSearchable = searchText !== '' && countCodePoints(searchText) <= MAX_CITY_LENGTH;
  return useListCitiesQuery(
    isSearchable ? { query: searchText, timeZone: getDeviceTimeZone() } : skipToken,
  );
}
