import { formatLongDate } from '../../utils';
import { DateTile } from '../display/DateTile';
import { ChipRow } from './ChipRow';
import { Touchable } from './Touchable';

/** `days` and `value` are 'YYYY-MM-DD' day keys. */
export function DateStrip({ days, value, onChange }) {
  return (
    <ChipRow role="radiogroup">
      {days.map((day) => (
        <Touchable
          key={day}
          role="radio"
          aria-label={formatLongDate(day)}
          isSelected={day === value}
          onPress={() => onChange(day)}
        >
          <DateTile date={day} isHighlighted={day === value} />
        </Touchable>
      ))}
    </ChipRow>
  );
}
