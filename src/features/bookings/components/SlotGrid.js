import { useTranslation } from 'react-i18next';

import { Column, EmptyState, Row, Text, TileGrid, TimeTile } from '../../../components';
import { formatLongDate, formatTime, formatZoneLabel, joinDetails } from '../../../utils';
import { buildSlotSections, isSameSlot } from '../slotTiles';

function SlotTile({ tile, timeZone, selectedSlot, onSelectSlot, onOpenBooking }) {
  const { t } = useTranslation('bookings');
  const time = formatTime(tile.start, { timeZone });

  if (tile.status === 'mine') {
    return (
      <TimeTile
        role="button"
        status="owned"
        time={time}
        caption={t('slot.mine')}
        onPress={() => onOpenBooking(tile.booking)}
      />
    );
  }
  if (tile.status !== 'free') {
    const caption = tile.closureLabel ?? t(`slot.${tile.status}`);
    return <TimeTile status="unavailable" time={time} caption={caption} isSelected={false} />;
  }

  const isSelected = tile.freeSlots.some((slot) => isSameSlot(slot, selectedSlot));
  return (
    <TimeTile
      time={time}
      caption={isSelected ? t('slot.selected') : t('slot.free', { count: tile.freeSlots.length })}
      isSelected={isSelected}
      onPress={() => onSelectSlot(isSelected ? null : tile.freeSlots[0])}
    />
  );
}

/** Shows the slots of `court`, or with no `court` each time at which any court is free. */
export function SlotGrid({ daySlots, court, onShowNextDay, ...tileProps }) {
  const { t } = useTranslation('bookings');
  const { day, lastBookableDay, timeZone } = daySlots;
  const sections = buildSlotSections(daySlots, court);

  if (sections.length === 0) {
    return (
      <EmptyState
        title={t('day.noSlotsTitle')}
        message={t('day.noSlotsMessage')}
        action={day < lastBookableDay && { label: t('day.showNextDay'), onPress: onShowNextDay }}
      />
    );
  }

  const dayLabel = joinDetails(
    formatLongDate(day),
    formatZoneLabel(sections[0].tiles[0].start, { timeZone }),
  );
  return sections.map(({ name, tiles }, sectionIndex) => (
    <Column key={name} gap="sm">
      <Row>
        <Text role="heading" variant="label" color="textMuted">
          {t(`day.parts.${name}`)}
        </Text>
        {sectionIndex === 0 && (
          <Text variant="caption" color="textMuted" align="right" isFlexible>
            {dayLabel}
          </Text>
        )}
      </Row>
      <TileGrid>
        {tiles.map((tile) => (
          <SlotTile key={tile.key} tile={tile} timeZone={timeZone} {...tileProps} />
        ))}
      </TileGrid>
    </Column>
  ));
}
