import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  getErrorMessage,
  useCreateCourtMutation,
  usePreviewCourtQuery,
  useUpdateCourtMutation,
} from '../../../api';
import {
  Button,
  Column,
  ListGroup,
  PickerField,
  Row,
  Screen,
  showSuccessToast,
  SwitchRow,
  TextField,
  TimeOfDayField,
  useDiscardGuard,
} from '../../../components';
import { useSubmit } from '../../../hooks';
import {
  COURT_NAME_MAX_LENGTH,
  createCourtSchema,
  getCourtFormValues,
  SLOT_LENGTHS,
} from '../courtForm';
import { AffectedBookingsBanner } from './AffectedBookingsBanner';
import { SlotPreview } from './SlotPreview';
import { SurfaceField } from './SurfaceField';

export function CourtEditor({ title, clubId, court, courts }) {
  const { t } = useTranslation('courts');
  const navigation = useNavigation();
  const [createCourt] = useCreateCourtMutation();
  const [updateCourt] = useUpdateCourtMutation();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: getCourtFormValues(court, courts),
    resolver: yupResolver(createCourtSchema(court, courts)),
  });
  const { field: activeField } = useController({ control, name: 'active' });
  const { openFrom, openTo, slotMinutes, active } = useWatch({ control });
  const previewQuery = usePreviewCourtQuery({
    id: clubId,
    courtId: court?.id,
    openFrom,
    openTo,
    slotMinutes,
    active,
  });
  const allowLeave = useDiscardGuard(formState.isDirty);

  async function saveCourt(body) {
    const request = court ? updateCourt({ id: court.id, body }) : createCourt({ id: clubId, body });
    await request.unwrap();
    showSuccessToast(t('form.saved', { name: body.name }));
    allowLeave();
    navigation.goBack();
  }

  function handleError(error) {
    const isFieldError = error.code === 'INVALID_OPENING_HOURS';
    if (isFieldError) {
      setError('openTo', { message: getErrorMessage(error) });
    }
    return isFieldError;
  }

  const { submit, isPending } = useSubmit(saveCourt, { onError: handleError });

  return (
    <Screen
      title={title}
      footer={
        <>
          <AffectedBookingsBanner count={previewQuery.currentData?.affectedBookingCount} />
          <Button label={t('form.save')} isPending={isPending} onPress={handleSubmit(submit)} />
        </>
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('form.name')}
        maxLength={COURT_NAME_MAX_LENGTH}
        returnKeyType="done"
      />
      <SurfaceField control={control} name="surface" label={t('form.surface')} />
      <Row align="flex-start">
        <Column isFlexible>
          <TimeOfDayField
            control={control}
            name="openFrom"
            label={t('form.opens')}
            stepMinutes={15}
          />
        </Column>
        <Column isFlexible>
          <TimeOfDayField
            control={control}
            name="openTo"
            label={t('form.closes')}
            stepMinutes={15}
            isEnd
          />
        </Column>
      </Row>
      <PickerField
        control={control}
        name="slotMinutes"
        label={t('form.slotLength')}
        options={SLOT_LENGTHS.map((minutes) => ({
          value: minutes,
          label: t('bookings:courts.slotLength', { minutes }),
        }))}
      />
      {court && (
        <ListGroup>
          <SwitchRow
            title={t('form.active')}
            subtitle={t('form.activeHint')}
            value={activeField.value}
            onChange={activeField.onChange}
          />
        </ListGroup>
      )}
      <SlotPreview previewQuery={previewQuery} openTo={openTo} isCourtActive={active} />
    </Screen>
  );
}
