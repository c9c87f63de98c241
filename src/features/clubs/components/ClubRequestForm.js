import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useCreateClubRequestMutation } from '../../../api';
import { Button, Screen, Text, TextField, useDiscardGuard, useHaptics } from '../../../components';
import { createFieldErrorHandler, useSubmit } from '../../../hooks';
import { createTextSchema } from '../../../utils';
import { useRequestNotificationPermission } from '../../notifications';
import { CityField, citySchema } from '../../profile';

const MAX_LINE_LENGTH = 120;
const MAX_MESSAGE_LENGTH = 2000;

const lineSchema = createTextSchema({ maxLength: MAX_LINE_LENGTH, isRequired: true });
const clubRequestSchema = object({
  clubName: lineSchema,
  city: citySchema,
  role: lineSchema,
  contactDetails: lineSchema,
  message: createTextSchema({ maxLength: MAX_MESSAGE_LENGTH }),
});

function toFormValues({ clubName = '', city = '', role = '', contactDetails = '', message = '' }) {
  return { clubName, city: { text: city, city: null }, role, contactDetails, message };
}

/** A whole screen. `rejectedRequest` pre-fills the fields for a second attempt. */
export function ClubRequestForm({ rejectedRequest = {}, onSent }) {
  const { t } = useTranslation('clubs');
  const { triggerSuccess } = useHaptics();
  const requestNotificationPermission = useRequestNotificationPermission();
  const [createClubRequest] = useCreateClubRequestMutation();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    defaultValues: toFormValues(rejectedRequest),
    resolver: yupResolver(clubRequestSchema),
  });
  useDiscardGuard(formState.isDirty);

  const { submit, isPending } = useSubmit(
    async ({ city, ...fields }) => {
      const body = { ...fields, city: city.text, cityId: city.city?.id };
      await createClubRequest({ body }).unwrap();
      triggerSuccess();
      requestNotificationPermission();
      await onSent();
    },
    {
      onError: createFieldErrorHandler({
        setError,
        fieldName: 'contactDetails',
        codes: ['INVALID_CONTACT_DETAILS'],
      }),
    },
  );

  function renderLineField(name, nextFieldName, inputProps) {
    return (
      <TextField
        control={control}
        name={name}
        label={t(`request.fields.${name}`)}
        maxLength={MAX_LINE_LENGTH}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus(nextFieldName)}
        {...inputProps}
      />
    );
  }

  return (
    <Screen
      title={t('request.title')}
      footer={
        <Button
          label={t('request.send')}
          icon="send"
          isPending={isPending}
          onPress={handleSubmit(submit)}
        />
      }
    >
      <Text color="textMuted">{t('request.intro')}</Text>
      {renderLineField('clubName', 'city', { autoCapitalize: 'words' })}
      <CityField control={control} name="city" label={t('request.fields.city')} />
      {renderLineField('role', 'contactDetails', { placeholder: t('request.rolePlaceholder') })}
      {renderLineField('contactDetails', 'message', {
        hint: t('request.contactHint'),
        inputMode: 'email',
        autoCapitalize: 'none',
        autoCorrect: false,
      })}
      <TextField
        control={control}
        name="message"
        label={t('request.fields.message')}
        placeholder={t('request.messagePlaceholder')}
        maxLength={MAX_MESSAGE_LENGTH}
        multiline
      />
    </Screen>
  );
}
