import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateClosureMutation, usePreviewClosureMutation } from '../../../api';
import {
  Button,
  Chip,
  ChipRow,
  DateField,
  DateTimeField,
  ListGroup,
  Screen,
  showSuccessToast,
  SwitchRow,
  TextField,
  useConfirmation,
  useDiscardGuard,
} from '../../../components';
import { useSubmit } from '../../../hooks';
import { formatZoneLabel } from '../../../utils';
import {
  buildClosureBody,
  CLOSURE_LABEL_MAX_LENGTH,
  closureSchema,
  getClosureFormValues,
  getInvalidFieldName,
} from '../closureForm';
import { CourtsField } from './CourtsField';

const SUGGESTED_LABEL_KEYS = ['maintenance', 'lessons', 'tournament', 'rain'];
const USER_EDIT = { shouldDirty: true, shouldValidate: true };

export function ClosureEditor({ clubId, overview }) {
  const { t } = useTranslation('courts');
  const { courts, timeZone } = overview;
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const [previewClosure] = usePreviewClosureMutation();
  const [createClosure] = useCreateClosureMutation();
  const { control, formState, getValues, handleSubmit, setError, setValue } = useForm({
    defaultValues: getClosureFormValues(overview),
    resolver: yupResolver(closureSchema),
  });
  const { field: weeklyField } = useController({ control, name: 'isWeekly' });
  const allowLeave = useDiscardGuard(formState.isDirty);

  function movePeriod(start) {
    const durationMs = Date.parse(getValues('end')) - Date.parse(getValues('start'));
    setValue('start', start, USER_EDIT);
    if (durationMs > 0) {
      setValue('end', new Date(Date.parse(start) + durationMs).toISOString(), USER_EDIT);
    }
  }

  function confirmCancellations(count) {
    return requestConfirmation({
      title: t('close.confirmTitle', { count }),
      message: t('close.confirmMessage', { count }),
      confirmLabel: t('close.confirm'),
      cancelLabel: t('common:actions.back'),
      isDestructive: true,
    });
  }

  async function closeCourts(values) {
    const request = { id: clubId, body: buildClosureBody(values) };
    const { affectedBookingCount } = await previewClosure(request).unwrap();
    if (affectedBookingCount > 0 && !(await confirmCancellations(affectedBookingCount))) {
      return;
    }
    await createClosure(request).unwrap();
    showSuccessToast(t('close.done', { count: values.courtIds.length }));
    allowLeave();
    navigation.goBack();
  }

  function handleError({ code, reason }) {
    const isFieldError = code === 'INVALID_CLOSURE_PERIOD';
    if (isFieldError) {
      setError(getInvalidFieldName(reason, getValues()), {
        message: `courts:close.errors.${reason}`,
      });
    }
    return isFieldError;
  }

  const { submit, isPending } = useSubmit(closeCourts, { onError: handleError });

  return (
    <Screen
      title={t('close.title')}
      footer={
        <Button label={t('close.submit')} isPending={isPending} onPress={handleSubmit(submit)} />
      }
    >
      <TextField
        control={control}
        name="label"
        label={t('close.label')}
        placeholder={t('close.labelPlaceholder')}
        maxLength={CLOSURE_LABEL_MAX_LENGTH}
        returnKeyType="done"
      />
      <ChipRow>
        {SUGGESTED_LABEL_KEYS.map((key) => t(`close.labels.${key}`)).map((label) => (
          <Chip key={label} label={label} onPress={() => setValue('label', label, USER_EDIT)} />
        ))}
      </ChipRow>
      <CourtsField control={control} name="courtIds" label={t('list.title')} courts={courts} />
      <DateTimeField
        control={control}
        name="start"
        label={t('close.start')}
        hint={formatZoneLabel(Date.now(), { timeZone })}
        timeZone={timeZone}
        onChange={movePeriod}
      />
      <DateTimeField control={control} name="end" label={t('close.end')} timeZone={timeZone} />
      <ListGroup>
        <SwitchRow
          title={t('close.weekly')}
          subtitle={t('close.weeklyHint')}
          value={weeklyField.value}
          onChange={weeklyField.onChange}
        />
      </ListGroup>
      {weeklyField.value && (
        <DateField
          control={control}
          name="repeatUntil"
          label={t('close.repeatUntil')}
          minimumDate={new Date()}
        />
      )}
    </Screen>
  );
}
