import { useTranslation } from 'react-i18next';

import { Sheet, Text, TileGrid, TimeTile } from '../../../components';
import { formatTime } from '../../../utils';

export function SlotTakenSheet({ alternatives, timeZone, onSelectSlot, onClose }) {
  const { t } = useTranslation('bookings');
  return (
    <Sheet isOpen title={t('errors.SLOT_TAKEN')} onClose={onClose}>
      <Text color="textMuted">
        {t(alternatives.length > 0 ? 'taken.alternatives' : 'taken.noAlternatives')}
      </Text>
      <TileGrid>
        {alternatives.map((slot) => (
          <TimeTile
            key={slot.start}
            role="button"
            overline={slot.courtName}
            time={formatTime(slot.start, { timeZone })}
            caption={t('slot.free', { count: 1 })}
            onPress={() => onSelectSlot(slot)}
          />
        ))}
      </TileGrid>
    </Sheet>
  );
}
