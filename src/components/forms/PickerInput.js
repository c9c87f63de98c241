import { Picker } from '@react-native-picker/picker';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { createStyles } from '../../theme';
import { useDisclosure } from '../../utils';
import { Button } from '../controls/Button';
import { Sheet } from '../overlays/Sheet';
import { PickerButton, PickerValue } from './PickerButton';
import { useInputStyles } from './useInputStyles';

/** The system picker, styled as a form field. `label` is the accessibility label. */
export function PickerInput({ label, options, value, onChange, placeholder, isInvalid, style }) {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { t } = useTranslation('common');
  const sheet = useDisclosure();

  const selectedOption = options.find((option) => option.value === value);
  const valueProps = {
    text: selectedOption?.label,
    placeholder: placeholder ?? t('fields.choose'),
  };
  // A native picker always has a selection, so an unset value needs an item of its own.
  const items = selectedOption ? options : [{ value, label: valueProps.placeholder }, ...options];

  function renderPicker(pickerProps) {
    return (
      <Picker
        selectedValue={String(value)}
        onValueChange={(_, index) => onChange(items[index].value)}
        {...pickerProps}
      >
        {items.map((item) => (
          <Picker.Item key={String(item.value)} value={String(item.value)} label={item.label} />
        ))}
      </Picker>
    );
  }

  // The iOS picker is a wheel that is always expanded, so it opens in a sheet.
  if (Platform.OS === 'ios') {
    return (
      <>
        <PickerButton
          label={label}
          isInvalid={isInvalid}
          onPress={sheet.open}
          style={style}
          {...valueProps}
        />
        <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={label}>
          {renderPicker({ testID: 'picker-wheel', itemStyle: styles.wheelItem })}
          <Button label={t('actions.done')} onPress={sheet.close} />
        </Sheet>
      </>
    );
  }

  return (
    <View style={style}>
      <View aria-hidden style={[inputStyles.frame, isInvalid && inputStyles.invalid]}>
        <PickerValue {...valueProps} />
      </View>
      {renderPicker({ accessibilityLabel: label, prompt: label, style: styles.overlay })}
    </View>
  );
}

const useStyles = createStyles(({ colors, fonts }) => ({
  wheelItem: { color: colors.text, fontFamily: fonts.medium },
  // Android's picker cannot be styled, so it lies over the field and takes its touches.
  // TalkBack skips a view whose opacity is exactly 0.
  overlay: { ...StyleSheet.absoluteFill, width: '100%', height: '100%', opacity: 0.01 },
}));
