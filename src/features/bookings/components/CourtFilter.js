import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components';
import { CourtChip } from './CourtChip';

/** `value` is a court id, or undefined for "Any court". */
export function CourtFilter({ courts, value, onChange }) {
  const { t } = useTranslation('bookings');
  return (
    <ChipRow role="radiogroup">
      {courts.length > 1 && (
        <Chip
          role="radio"
          label={t('day.anyCourt')}
          isSelected={!value}
          onPress={() => onChange(undefined)}
        />
      )}
      {courts.map(({ id, name, surface }) => (
        <CourtChip
          key={id}
          name={name}
          surface={surface}
          isSelected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipRow>
  );
}
