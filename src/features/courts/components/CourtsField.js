import { useTranslation } from 'react-i18next';

import { Chip, FormField, Row, useField } from '../../../components';
import { CourtChip } from '../../bookings';

/** Selects any number of `courts`. The field's value is an array of court ids. */
export function CourtsField({ control, name, label, courts }) {
  const { t } = useTranslation('courts');
  const { field, error } = useField({ control, name });
  const areAllSelected = courts.every((court) => field.value.includes(court.id));

  function toggleCourt(courtId) {
    const otherIds = field.value.filter((id) => id !== courtId);
    field.onChange(field.value.includes(courtId) ? otherIds : [...otherIds, courtId]);
  }

  return (
    <FormField label={label} error={error}>
      <Row isWrapping>
        <Chip
          role="checkbox"
          label={t('close.allCourts')}
          isSelected={areAllSelected}
          onPress={() => field.onChange(areAllSelected ? [] : courts.map((court) => court.id))}
        />
        {courts.map((court) => (
          <CourtChip
            key={court.id}
            role="checkbox"
            name={court.name}
            surface={court.surface}
            isSelected={field.value.includes(court.id)}
            onPress={() => toggleCourt(court.id)}
          />
        ))}
      </Row>
    </FormField>
  );
}
