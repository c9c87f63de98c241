import { useTranslation } from 'react-i18next';
import { useDeleteCommentMutation } from '../../../api';
import { IconButton, useConfirmedSubmit } from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { formatElapsedTime } from '../../../utils';
import { PlayerMenuButton } from '../../safety';
import { CommentLayout } from './CommentLayout';

function DeleteCommentButton({ comment }) {
  const { t } = useTranslation('comments');
  const [deleteComment] = useDeleteCommentMutation();

  function buildConfirmation() {
    return {
      title: t('delete.title'),
      message: comment.text,
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    };
  }

  const { submit, isPending } = useConfirmedSubmit(buildConfirmation, () =>
    deleteComment({ id: comment.id }).unwrap(),
  );

  return (
    <IconButton
      icon="trash-can-outline"
      label={t('delete.label')}
      variant="plain"
      isPending={isPending}
      onPress={submit}
    />
  );
}

export function CommentRow({ comment }) {
  const { id, author, text, createdAt } = comment;
  const isOwnComment = useCurrentUser().id === author.id;

  return (
    <CommentLayout
      author={author}
      caption={formatElapsedTime(createdAt)}
      text={text}
      action={
        isOwnComment ? (
          <DeleteCommentButton comment={comment} />
        ) : (
          <PlayerMenuButton player={author} subjectType="comment" subjectId={id} variant="plain" />
        )
      }
    />
  );
}
