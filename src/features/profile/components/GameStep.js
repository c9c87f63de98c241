import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../../../components';
import { LEVELS } from '../../../utils';
import { PREFERRED_SURFACES, RACQUETS } from '../profileForm';

export function GameStep({ form: { control } }) {
  const { t } = useTranslation('profile');
  const level = useWatch({ control, name: 'level' });

  function renderPicker(name, values, hint) {
    const options = values.map((value) => ({ value, label: t(`common:${name}.${value}`) }));
    return (
      <PickerField
        control={control}
        name={name}
        label={t(`fields.${name}`)}
        hint={hint}
        options={options}
      />
    );
  }

  return (
    <>
      {renderPicker('level', LEVELS, t(`levelHints.${level}`))}
      {renderPicker('surface', PREFERRED_SURFACES)}
      {renderPicker('racquet', RACQUETS)}
    </>
  );
}
