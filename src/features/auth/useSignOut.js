import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useDeleteSessionMutation } from '../../api';
import { endSession } from '../../store/sessionSlice';

const REVOCATION_TIMEOUT_MS = 2_000;

/** Returns `signOut()`. The phone forgets the account even when the server cannot be reached. */
export function useSignOut() {
  const dispatch = useDispatch();
  const [deleteSession] = useDeleteSessionMutation();
  return useCallback(async () => {
    const revocation = deleteSession();
    const timeoutId = setTimeout(revocation.abort, REVOCATION_TIMEOUT_MS);
    await revocation;
    clearTimeout(timeoutId);
    dispatch(endSession());
  }, [deleteSession, dispatch]);
}
