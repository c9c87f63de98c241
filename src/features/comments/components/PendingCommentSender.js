import { addListener, isFulfilled } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { retryWaitingComments } from '../commentThunks';
import { requeueInterruptedComments } from '../pendingCommentsSlice';

/**
 * Retries waiting comments once any request succeeds. The offline flag would not do: it is false at
 * every cold start, which would spend the one retry with no network.
 */
export function PendingCommentSender() {
  const dispatch = useDispatch();

  useEffect(() => {
    let isRetrying = false;
    async function handleResponse() {
      if (!isRetrying) {
        isRetrying = true;
        await dispatch(retryWaitingComments());
        isRetrying = false;
      }
    }
    dispatch(requeueInterruptedComments());
    return dispatch(addListener({ matcher: isFulfilled(), effect: handleResponse }));
  }, [dispatch]);

  return null;
}
