import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { object } from 'yup';
import { IconButton, Row, TextField, useDiscardGuard, useHaptics } from '../../../components';
import { sizes, spacing } from '../../../theme';
import { createTextSchema } from '../../../utils';
import { postComment } from '../commentThunks';

const MAX_COMMENT_LENGTH = 300;
const resolver = yupResolver(object({ text: createTextSchema({ maxLength: MAX_COMMENT_LENGTH }) }));

/** `onRevealComment` scrolls to the end of the comments. */
export function CommentComposer({ matchId, onRevealComment }) {
  const { t } = useTranslation('comments');
  const dispatch = useDispatch();
  const { triggerSelection } = useHaptics();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver,
    mode: 'onChange',
    defaultValues: { text: '' },
  });
  const hasText = useWatch({ control, name: 'text' }).trim() !== '';
  useDiscardGuard(hasText);

  async function submitComment({ text }) {
    const firstAttempt = dispatch(postComment({ matchId, text }));
    reset();
    triggerSelection();
    onRevealComment();
    await firstAttempt;
    // The row of a comment that was not sent has grown by its status and buttons.
    onRevealComment();
  }

  return (
    <Row>
      <TextField
        control={control}
        name="text"
        label={t('add')}
        maxLength={MAX_COMMENT_LENGTH}
        isLabelHidden
        isRound
        multiline
        style={styles.field}
        inputStyle={hasText ? styles.filledInput : styles.emptyInput}
      />
      <IconButton
        icon="send"
        label={t('send')}
        variant="primary"
        isDisabled={Boolean(formState.errors.text) || !hasText}
        onPress={handleSubmit(submitComment)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  emptyInput: { height: sizes.input - 2, paddingBottom: 0, textAlignVertical: 'top' },
  // Text scrolls through padding, so a margin keeps it off the round border.
  filledInput: { maxHeight: 104, marginVertical: spacing.sm, paddingVertical: 6 },
});
