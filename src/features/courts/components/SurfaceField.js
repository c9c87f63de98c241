import { useTranslation } from 'react-i18next';

import { FormField, TileGrid, useField } from '../../../components';
import { COURT_SURFACES } from '../../../utils';
import { CourtChip } from '../../bookings';

export function SurfaceField({ control, name, label }) {
  const { t } = useTranslation('common');
  const { field } = useField({ control, name });
  return (
    <FormField label={label}>
      <TileGrid role="radiogroup" aria-label={label} columnCount={2}>
        {COURT_SURFACES.map((surface) => (
          <CourtChip
            key={surface}
            name={t(`surface.${surface}`)}
            surface={surface}
            isSelected={surface === field.value}
            onPress={() => field.onChange(surface)}
          />
        ))}
      </TileGrid>
    </FormField>
  );
}
