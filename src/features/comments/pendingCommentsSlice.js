import { createSlice } from '@reduxjs/toolkit';
import { getPagedItems } from '../../api';
import { commentsApi } from './api';

/**
 * The comments that the server has not confirmed, oldest first.
 *
 * @typedef {object} PendingComment
 * @property {string} idempotencyKey The same in every attempt, so that the comment is stored once.
 * @property {string} matchId
 * @property {string} text
 * @property {'sending' | 'waiting' | 'failed'} status A waiting comment has its automatic retry left.
 * @property {object} [error] The API error of the last attempt.
 */
export const pendingCommentsSlice = createSlice({
  name: 'pendingComments',
  initialState: [],
  reducers: {
    addPendingComment: (comments, { payload: comment }) => [
      ...comments,
      { ...comment, status: 'sending' },
    ],
    updatePendingComment: (comments, { payload: changes }) =>
      comments.map((comment) =>
        comment.idempotencyKey === changes.idempotencyKey ? { ...comment, ...changes } : comment,
      ),
    removePendingComment: (comments, { payload: idempotencyKey }) =>
      comments.filter((comment) => comment.idempotencyKey !== idempotencyKey),
    requeueInterruptedComments: (comments) =>
      comments.map((comment) =>
        comment.status === 'sending' ? { ...comment, status: 'waiting' } : comment,
      ),
  },
  extraReducers: (builder) => {
    // A comment whose response was lost is confirmed by appearing in the list.
    builder.addMatcher(
      commentsApi.endpoints.listComments.matchFulfilled,
      (comments, { payload }) => {
        const storedKeys = getPagedItems(payload).map((comment) => comment.idempotencyKey);
        return comments.filter((comment) => !storedKeys.includes(comment.idempotencyKey));
      },
    );
  },
  selectors: { selectPendingComments: (comments) => comments },
});

export const {
  addPendingComment,
  updatePendingComment,
  removePendingComment,
  requeueInterruptedComments,
} = pendingCommentsSlice.actions;
export const { selectPendingComments } = pendingCommentsSlice.selectors;
