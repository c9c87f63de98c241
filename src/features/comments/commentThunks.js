import i18next from 'i18next';
import { createIdempotencyKey, getPagedItems } from '../../api';
import { showErrorToast } from '../../components';
import { commentsApi } from './api';
import {
  addPendingComment,
  removePendingComment,
  selectPendingComments,
  updatePendingComment,
} from './pendingCommentsSlice';

const NO_RESPONSE_CODES = ['OFFLINE', 'TIMEOUT'];

function addCommentToCache(comment) {
  return commentsApi.util.updateQueryData('listComments', { matchId: comment.matchId }, (data) => {
    if (!getPagedItems(data).some(({ id }) => id === comment.id)) {
      data.pages[0].items.unshift(comment);
    }
  });
}

/**
 * Resolves to whether the server stored the comment. A first attempt that gets no response leaves
 * the comment waiting. Any other failure is final.
 */
export function sendPendingComment(
  { idempotencyKey, matchId, text },
  { isFirstAttempt = false } = {},
) {
  return async (dispatch) => {
    dispatch(updatePendingComment({ idempotencyKey, status: 'sending' }));
    const request = { id: matchId, body: { text }, 'Idempotency-Key': idempotencyKey };
    const { data, error } = await dispatch(
      commentsApi.endpoints.createComment.initiate(request, { track: false }),
    );
    if (error) {
      const shouldWait = isFirstAttempt && NO_RESPONSE_CODES.includes(error.code);
      dispatch(
        updatePendingComment({ idempotencyKey, status: shouldWait ? 'waiting' : 'failed', error }),
      );
      return false;
    }
    dispatch(addCommentToCache(data));
    dispatch(removePendingComment(idempotencyKey));
    return true;
  };
}

export function postComment({ matchId, text }) {
  return (dispatch) => {
    const comment = { idempotencyKey: createIdempotencyKey(), matchId, text };
    dispatch(addPendingComment(comment));
    return dispatch(sendPendingComment(comment, { isFirstAttempt: true }));
  };
}

/** Sends one comment at a time, so that they are stored in the order in which they were written. */
export function retryWaitingComments() {
  return async (dispatch, getState) => {
    const findWaitingComment = () =>
      selectPendingComments(getState()).find(({ status }) => status === 'waiting');
    for (let comment = findWaitingComment(); comment; comment = findWaitingComment()) {
      const isStored = await dispatch(sendPendingComment(comment));
      // The author may have left the match by now, so the row's own error is not enough.
      if (!isStored) {
        showErrorToast(i18next.t('comments:retryFailed'));
      }
    }
  };
}
