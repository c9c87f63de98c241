import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api';
import {
  Button,
  Screen,
  SectionLabel,
  Segments,
  showErrorToast,
  Text,
  TextField,
  useDiscardGuard,
  useHaptics,
} from '../../../components';
import { useSubmit } from '../../../hooks';
import { buildEventInput, eventFormSchema, MAX_LENGTHS } from '../eventForm';
import { EVENT_KINDS } from '../eventKinds';
import { EventCard } from './EventCard';
import { EventLocationField } from './EventLocationField';
import { EventTimeFields } from './EventTimeFields';

function EventPreview({ control, club }) {
  const { t } = useTranslation('events');
  const [kind, title, startsAt, endsAt] = useWatch({
    control,
    name: ['kind', 'title', 'startsAt', 'endsAt'],
  });
  const event = {
    kind,
    title: title.trim() || t('form.previewTitle'),
    startsAt,
    endsAt,
    status: 'upcoming',
    clubName: club.name,
    city: club.city,
    timeZone: club.timeZone,
  };
  return <EventCard event={event} />;
}

function KindField({ control }) {
  const { t } = useTranslation('events');
  const { field } = useController({ control, name: 'kind' });
  const options = Object.keys(EVENT_KINDS).map((value) => ({ value, label: t(`kind.${value}`) }));
  return (
    <Segments
      label={t('form.kind')}
      options={options}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

/** `onSave(input)` sends the request; `onSaved(event)` then leaves the screen. */
export function EventForm({ title, club, defaultValues, notice, submitLabel, onSave, onSaved }) {
  const { t } = useTranslation('events');
  const { triggerSuccess } = useHaptics();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues,
    // A form opened from the cache takes the refetched values for its unedited fields.
    values: defaultValues,
    resetOptions: { keepDirtyValues: true },
    resolver: yupResolver(eventFormSchema),
  });
  const allowLeave = useDiscardGuard(formState.isDirty);

  // The error also shows as a toast, because its field can be scrolled out of view.
  function showFieldError(error) {
    if (error.field in defaultValues) {
      setError(error.field, { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  }

  async function saveEvent(values) {
    const event = await onSave(buildEventInput(values));
    triggerSuccess();
    allowLeave();
    onSaved(event);
  }

  const { submit, isPending } = useSubmit(saveEvent, { onError: showFieldError });

  const footer = (
    <>
      {notice && (
        <Text variant="caption" color="textMuted" align="center">
          {notice}
        </Text>
      )}
      <Button
        label={submitLabel}
        isPending={isPending}
        onPress={handleSubmit(submit, () => showErrorToast(t('form.invalid')))}
      />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <SectionLabel title={t('form.preview')} />
      <EventPreview control={control} club={club} />
      <KindField control={control} />
      <TextField
        control={control}
        name="title"
        label={t('form.title')}
        maxLength={MAX_LENGTHS.title}
        returnKeyType="done"
      />
      <EventTimeFields control={control} timeZone={club.timeZone} />
      <TextField
        control={control}
        name="description"
        label={t('form.description')}
        placeholder={t('form.descriptionPlaceholder')}
        maxLength={MAX_LENGTHS.description}
        multiline
      />
      <TextField
        control={control}
        name="signupUrl"
        label={t('form.signupUrl')}
        placeholder={t('form.signupUrlPlaceholder')}
        icon="link-variant"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <EventLocationField control={control} club={club} />
    </Screen>
  );
}
