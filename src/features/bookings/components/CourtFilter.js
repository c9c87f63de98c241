import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Chip, ChipRow } from '../../../components';
import { CourtChip } from './CourtChip';

const NEXT_CHIP_VISIBLE_WIDTH = 48;

/** `value` is a court id, or undefined for "Any court". */
export function CourtFilter({ courts, value, onChange }) {
  const { t } = useTranslation('bookings');
  const { width: windowWidth } = useWindowDimensions();
  const rowRef = useRef(null);

  // The screen can open on a court whose chip is beyond the right edge.
  function scrollToChip({ nativeEvent: { layout } }) {
    const overflowWidth = layout.x + layout.width + NEXT_CHIP_VISIBLE_WIDTH - windowWidth;
    if (overflowWidth > 0) {
      rowRef.current.scrollTo({ x: overflowWidth, animated: false });
    }
  }

  return (
    <ChipRow ref={rowRef} role="radiogroup" aria-label={t('courts.title')}>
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
