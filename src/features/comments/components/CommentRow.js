import { useTranslation } from 'react-i18next';
import { useDeleteCommentMutation } from '../../../api';
import { IconButton, useConfirmation } from '../../../components';
import { useCurrentUser, useSubmit } from '../../../hooks';
import { formatElapsedTime } from '../../../utils';
import { PlayerMenuButton } from '../../safety';
import { CommentLayout } from './CommentLayout';

function DeleteCommentButton({ comment }) {
  const { t } = useTranslation('comments');
  const requestConfirmation = useConfirmation();
  const [deleteComment] = useDeleteCommentMutation();
  const { submit, isPending } = useSubmit(() => deleteComment({ id: comment.id }).unwrap());

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('delete.title'),
      message: comment.text,
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await submit();
    }
  }

  return (
    <IconButton
      icon="trash-can-outline"
      label={t('delete.label')}
      variant="plain"
      isPending={isPending}
      onPress={confirmDeletion}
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
