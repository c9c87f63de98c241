import { PendingCommentSender } from './components/PendingCommentSender';
import en from './locales/en.json';
import es from './locales/es.json';
import { pendingCommentsSlice } from './pendingCommentsSlice';

export const commentsFeature = {
  locales: { en, es },
  reducers: { pendingComments: pendingCommentsSlice.reducer },
  socketEventTags: { comment: ['Comments'] },
  SignedInEffects: PendingCommentSender,
};
