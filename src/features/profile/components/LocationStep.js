import { useTranslation } from 'react-i18next';

import { Chip, FormField, TileGrid, useField } from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { listRadiusOptions } from '../searchRadius';
import { CityField } from './CityField';

export function LocationStep({ form: { control } }) {
  const { t } = useTranslation('profile');
  const user = useCurrentUser();
  const { field: radiusField } = useField({ control, name: 'radiusKm' });

  return (
    <>
      <CityField
        control={control}
        name="location"
        label={t('fields.city')}
        hint={t('fields.cityHint')}
      />
      <FormField label={t('fields.radius')} hint={t('fields.radiusHint')}>
        <TileGrid columnCount={4} role="radiogroup" aria-label={t('fields.radius')}>
          {listRadiusOptions(user.radiusKm).map(({ value, label }) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              isSelected={value === radiusField.value}
              onPress={() => radiusField.onChange(value)}
            />
          ))}
        </TileGrid>
      </FormField>
    </>
  );
}
