import Clipboard from '@react-native-clipboard/clipboard';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { api, getErrorMessage } from '../../../api';
import { Button, Column, Row, TextField } from '../../../components';
import { useSubmit } from '../../../hooks';
import { formatInviteCode } from '../../../utils';
import { extractInviteCode } from '../extractInviteCode';

/** Takes a typed or pasted code or link, and calls `onResolve({ kind, code })` if it exists. */
export function InviteCodeForm({ onResolve, autoFocus }) {
  const { t } = useTranslation('invites');
  const [resolveInviteCode] = api.endpoints.resolveInviteCode.useLazyQuery();
  const { control, handleSubmit, setError, setValue } = useForm({ defaultValues: { text: '' } });

  function showUnknownCodeError(error) {
    const isUnknownCode = error.code === 'INVITE_NOT_FOUND';
    if (isUnknownCode) {
      setError('text', { message: getErrorMessage(error) });
    }
    return isUnknownCode;
  }

  const { submit, isPending } = useSubmit(
    async ({ text }) => {
      const code = extractInviteCode(text);
      if (!code) {
        setError('text', { message: 'invites:entry.invalid' });
        return;
      }
      onResolve(await resolveInviteCode({ code }).unwrap());
    },
    { onError: showUnknownCodeError },
  );
  const submitForm = handleSubmit(submit);

  async function pasteCode() {
    const text = await Clipboard.getString();
    const code = extractInviteCode(text);
    setValue('text', code ? formatInviteCode(code) : text);
    await submitForm();
  }

  return (
    <Column>
      <TextField
        control={control}
        name="text"
        label={t('card.code')}
        hint={t('entry.hint')}
        placeholder="XXXXX-XXXXX"
        icon="ticket-confirmation-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <Row>
        <Button
          label={t('entry.paste')}
          icon="content-paste"
          variant="secondary"
          onPress={pasteCode}
        />
        <Button label={t('entry.submit')} isFlexible isPending={isPending} onPress={submitForm} />
      </Row>
    </Column>
  );
}
