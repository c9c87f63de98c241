import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { FormField, ListGroup, ListRow, TextField } from '../../../components';
import { useDisclosure } from '../../../utils';
import { MAX_LENGTHS } from '../eventForm';
import { PinPicker } from './PinPicker';

export function EventLocationField({ control, club }) {
  const { t } = useTranslation('events');
  const picker = useDisclosure();
  const { value: pin, onChange } = useController({ control, name: 'pin' }).field;

  function confirmPin(point) {
    onChange(point);
    picker.close();
  }

  return (
    <>
      <FormField label={t('form.location')}>
        <ListGroup>
          <ListRow
            icon="tennis"
            title={club.name}
            subtitle={club.address || club.city}
            role="radio"
            isSelected={!pin}
            onPress={() => onChange(null)}
          />
          <ListRow
            icon="map-marker-outline"
            title={t('form.elsewhere')}
            subtitle={t(pin ? 'form.pinSet' : 'form.pinUnset')}
            role="radio"
            isSelected={Boolean(pin)}
            onPress={picker.open}
          />
        </ListGroup>
      </FormField>
      {pin && (
        <TextField
          control={control}
          name="address"
          label={t('form.address')}
          maxLength={MAX_LENGTHS.address}
          returnKeyType="done"
        />
      )}
      <Modal
        visible={picker.isOpen}
        animationType="fade"
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={picker.close}
      >
        <PinPicker
          title={t('form.pinTitle')}
          hint={t('form.pinHint')}
          initialPoint={pin ?? club}
          confirmLabel={t('form.pinConfirm')}
          onConfirm={confirmPin}
          onBack={picker.close}
        />
      </Modal>
    </>
  );
}
