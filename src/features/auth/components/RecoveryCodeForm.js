import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Button, Column, TextField } from '../../../components';
import { useSubmit } from '../../../hooks';
import { createTextSchema } from '../../../utils';
import { getSignInErrorMessage, useSignIn } from '../useSignIn';

const recoverySchema = object({
  recoveryCode: createTextSchema({ maxLength: 100, isRequired: true }),
});

export function RecoveryCodeForm({ onBack }) {
  const { t } = useTranslation('auth');
  const { recoverAccount } = useSignIn();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { recoveryCode: '' },
    resolver: yupResolver(recoverySchema),
  });

  function showFieldError(error) {
    const message = getSignInErrorMessage(error);
    if (message) {
      setError('recoveryCode', { message });
    }
    return true;
  }

  const { submit, isPending } = useSubmit(({ recoveryCode }) => recoverAccount(recoveryCode), {
    onError: showFieldError,
  });

  return (
    <Column>
      <TextField
        control={control}
        name="recoveryCode"
        label={t('recovery.label')}
        hint={t('recovery.hint')}
        placeholder="XXXXX-XXXXX-XXXXX-XXXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={handleSubmit(submit)}
      />
      <Button label={t('recovery.submit')} isPending={isPending} onPress={handleSubmit(submit)} />
      <Button label={t('common:actions.back')} variant="text" onPress={onBack} />
    </Column>
  );
}
