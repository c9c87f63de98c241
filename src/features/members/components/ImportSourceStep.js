import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../api';
import {
  Banner,
  Button,
  Card,
  Column,
  FormField,
  IconTile,
  Input,
  Row,
  Screen,
  Text,
} from '../../../components';
import { useSubmit } from '../../../hooks';
import { useServices } from '../../../services';
import { usePreviewMemberImportMutation } from '../api';

const MAX_FILE_BYTES = 2 * 1024 * 1024;

export function ImportSourceStep({ clubId, pastedText, onChangePastedText, onPreviewed }) {
  const { t } = useTranslation('members');
  const { documentPicker } = useServices();
  const [previewImport] = usePreviewMemberImportMutation();
  const [errorMessages, setErrorMessages] = useState({});

  async function previewList(source) {
    setErrorMessages({});
    onPreviewed({ source, preview: await previewImport({ clubId, source }).unwrap() });
  }

  function showError(fieldName, error) {
    const isTooLarge = error.code === 'PAYLOAD_TOO_LARGE';
    setErrorMessages({ [fieldName]: isTooLarge ? t('import.tooLarge') : getErrorMessage(error) });
    return true;
  }

  const fileUpload = useSubmit(
    async () => {
      const file = await documentPicker.pickSpreadsheet();
      if (file?.size > MAX_FILE_BYTES) {
        setErrorMessages({ file: t('import.tooLarge') });
      } else if (file) {
        await previewList({ file });
      }
    },
    { onError: (error) => showError('file', error) },
  );
  const textUpload = useSubmit(() => previewList({ text: pastedText }), {
    onError: (error) => showError('text', error),
  });

  return (
    <Screen
      title={t('import.title')}
      footer={
        <Button
          label={t('import.previewText')}
          isDisabled={pastedText.trim() === ''}
          isPending={textUpload.isPending}
          onPress={textUpload.submit}
        />
      }
    >
      <Card>
        <Row gap="md">
          <IconTile icon="file-table-outline" />
          <Column gap="none" isFlexible>
            <Text variant="rowTitle">{t('import.fileTitle')}</Text>
            <Text variant="caption" color="textMuted">
              {t('import.fileHint')}
            </Text>
          </Column>
        </Row>
        {Boolean(errorMessages.file) && <Banner tone="error" message={errorMessages.file} />}
        <Button
          label={t('import.chooseFile')}
          icon="folder-open-outline"
          isPending={fileUpload.isPending}
          onPress={fileUpload.submit}
        />
      </Card>
      <FormField label={t('import.paste')} hint={t('import.pasteHint')} error={errorMessages.text}>
        <Input
          aria-label={t('import.paste')}
          placeholder={t('import.pastePlaceholder')}
          value={pastedText}
          onChangeText={onChangePastedText}
          isInvalid={Boolean(errorMessages.text)}
          multiline
          autoCapitalize="words"
          autoCorrect={false}
        />
      </FormField>
      <Banner icon="shield-check-outline" message={t('import.privacy')} />
    </Screen>
  );
}
