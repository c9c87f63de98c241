import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, useCreateCourtMutation, useUpdateCourtMutation } from '../../../api';
import {
  Button,
  ChipRow,
  Column,
  FormField,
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
import { COURT_SURFACES } from '../../../utils';
import { CourtChip } from '../../bookings';
import { COURT_NAME_MAX_LENGTH, courtSchema, getCourtFormValues, SLOT_LENGTHS } from '../courtForm';
import { SlotPreview } from './SlotPreview';

export function CourtEditor({ title, clubId, court, courts }) {
  const { t } = useTranslation('courts');
  const navigation = useNavigation();
  const [createCourt] = useCreateCourtMutation();
  const [updateCourt] = useUpdateCourtMutation();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: getCourtFormValues(court, courts),
    resolver: yupResolver(courtSchema),
  });
  const { field: surfaceField } = useController({ control, name: 'surface' });
  const { field: activeField } = useController({ control, name: 'active' });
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
        <Button label={t('form.save')} isPending={isPending} onPress={handleSubmit(submit)} />
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('form.name')}
        maxLength={COURT_NAME_MAX_LENGTH}
        returnKeyType="done"
      />
      <FormField label={t('form.surface')}>
        <ChipRow role="radiogroup">
          {COURT_SURFACES.map((surface) => (
            <CourtChip
              key={surface}
              name={t(`common:surface.${surface}`)}
              surface={surface}
              isSelected={surface === surfaceField.value}
              onPress={() => surfaceField.onChange(surface)}
            />
          ))}
        </ChipRow>
      </FormField>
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
      <SlotPreview control={control} clubId={clubId} courtId={court?.id} />
    </Screen>
  );
}
