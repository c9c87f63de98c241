import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components';
import { CourtChip } from './CourtChip';

/** `value` is a court id, or undefined for "Any court". */
export function CourtFilter({ courts, value, onChange }) {
  const { t } = useTranslation('bookings');
  const rowRef = useRef(null);

  // The screen can open on a court whose chip is beyond the right edge.
  function scrollToChip({ nativeEvent: { layout } }) {
    rowRef.current.scrollTo({ x: Math.max(0, layout.x - 2 * layout.width), animated: false });
  }

  return (
    <ChipRow ref={rowRef} role="radiogroup">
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
          onLayout={id === value ? scrollToChip : undefined}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipRow>
  );
}
