import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getPagedItems } from '../../../api';
import {
  EmptyState,
  ErrorState,
  getQueryStatus,
  ListGroup,
  NextPageButton,
  SectionHeader,
  Skeleton,
} from '../../../components';
import { useSocketRoom } from '../../../hooks';
import { useListCommentsInfiniteQuery } from '../api';
import { selectPendingComments } from '../pendingCommentsSlice';
import { CommentRow } from './CommentRow';
import { PendingCommentRow } from './PendingCommentRow';

function CommentGroup({ comments = [], pendingComments }) {
  if (comments.length + pendingComments.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {comments.map((comment) => (
        <CommentRow key={comment.id} comment={comment} />
      ))}
      {pendingComments.map((comment) => (
        <PendingCommentRow key={comment.idempotencyKey} comment={comment} />
      ))}
    </ListGroup>
  );
}

// Pending comments show in every state of the query.
function CommentThread({ matchId, pendingComments }) {
  const { t } = useTranslation('comments');
  const commentsQuery = useListCommentsInfiniteQuery({ matchId });
  const status = getQueryStatus(commentsQuery);
  const comments = status === 'ready' ? getPagedItems(commentsQuery.currentData).reverse() : [];
  const isEmpty = status === 'ready' && comments.length + pendingComments.length === 0;
  useSocketRoom('match', matchId);

  return (
    <>
      {status === 'loading' && <Skeleton shape="rows" count={2} />}
      {status === 'error' && (
        <ErrorState error={commentsQuery.error} onRetry={commentsQuery.refetch} isCompact />
      )}
      {isEmpty && (
        <EmptyState
          isCompact
          icon="comment-outline"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      )}
      <NextPageButton query={commentsQuery} label={t('showEarlier')} />
      <CommentGroup comments={comments} pendingComments={pendingComments} />
    </>
  );
}

export function CommentList({ match }) {
  const { t } = useTranslation('comments');
  const { id, commentCount, allowedActions } = match;
  const pendingComments = useSelector(selectPendingComments).filter(
    ({ matchId }) => matchId === id,
  );

  return (
    <>
      <SectionHeader title={t('title')} />
      {allowedActions.includes('comment') ? (
        <CommentThread matchId={id} pendingComments={pendingComments} />
      ) : (
        <>
          <EmptyState
            isCompact
            icon="lock-outline"
            tone="neutral"
            title={commentCount > 0 ? t('count', { count: commentCount }) : t('empty.title')}
            message={t('errors.COMMENTS_NOT_ALLOWED')}
          />
          <CommentGroup pendingComments={pendingComments} />
        </>
      )}
    </>
  );
}
