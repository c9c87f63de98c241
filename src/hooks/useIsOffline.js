import { useSelector } from 'react-redux';
import { selectIsOffline } from '../store/connectivitySlice';

/** True when the phone has no network or the last request did not reach the server. */
export function useIsOffline() {
  return useSelector(selectIsOffline);
}
