import { useTranslation } from 'react-i18next';

import { Chip, FormField, Row, useField } from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { createStyles } from '../../../theme';
import { listRadiusOptions } from '../searchRadius';
import { CityField } from './CityField';

export function LocationStep({ form: { control } }) {
  const styles = useStyles();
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
        <Row role="radiogroup" aria-label={t('fields.radius')} isWrapping style={styles.radii}>
          {listRadiusOptions(user.radiusKm).map(({ value, label }) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              isSelected={value === radiusField.value}
              onPress={() => radiusField.onChange(value)}
            />
          ))}
        </Row>
      </FormField>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  radii: { rowGap: spacing.none },
}));
