import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { getErrorMessage } from '../../../api';
import { Row, Text, TextLink } from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { sendPendingComment } from '../commentThunks';
import { removePendingComment } from '../pendingCommentsSlice';
import { CommentLayout } from './CommentLayout';

export function PendingCommentRow({ comment }) {
  const { t } = useTranslation('comments');
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const { idempotencyKey, text, status, error } = comment;

  return (
    <CommentLayout author={user} caption={t(`status.${status}`)} text={text}>
      {status === 'waiting' && (
        <Text variant="caption" color="warning" aria-live="polite">
          {t('waitingHint')}
        </Text>
      )}
      {status === 'failed' && (
        <Text variant="caption" color="error" role="alert">
          {getErrorMessage(error)}
        </Text>
      )}
      {status !== 'sending' && (
        <Row gap="xl">
          {status === 'failed' && (
            <TextLink
              label={t('common:actions.retry')}
              onPress={() => dispatch(sendPendingComment(comment))}
            />
          )}
          <TextLink
            label={t('common:actions.delete')}
            color="error"
            onPress={() => dispatch(removePendingComment(idempotencyKey))}
          />
        </Row>
      )}
    </CommentLayout>
  );
}
