import { useDispatch } from 'react-redux';
import { api } from '../api';

/** Returns a pull-to-refresh handler for `query` and for the sections that provide `sectionTags`. */
export function useScreenRefresh(query, sectionTags) {
  const dispatch = useDispatch();
  return function refreshScreen() {
    const request = query.refetch();
    dispatch(api.util.invalidateTags(sectionTags));
    return request;
  };
}
