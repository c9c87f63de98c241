import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components';
import { MAX_DESCRIPTION_LENGTH, MAX_DISPLAY_NAME_LENGTH } from '../profileForm';

export function AboutStep({ form }) {
  const { t } = useTranslation('profile');
  return (
    <>
      <TextField
        control={form.control}
        name="displayName"
        label={t('fields.displayName')}
        placeholder={t('fields.displayNamePlaceholder')}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <TextField
        control={form.control}
        name="description"
        label={t('fields.description')}
        placeholder={t('fields.descriptionPlaceholder')}
        maxLength={MAX_DESCRIPTION_LENGTH}
        multiline
      />
    </>
  );
}
