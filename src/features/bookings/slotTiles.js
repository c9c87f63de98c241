import { createMoment, getDayKey } from '../../utils';

const DAY_PARTS = [
  { name: 'morning', firstHour: 0, lastHour: 11 },
  { name: 'afternoon', firstHour: 12, lastHour: 17 },
  { name: 'evening', firstHour: 18, lastHour: 23 },
];

/**
 * @typedef {object} SlotTile
 * @property {string} key
 * @property {string} start
 * @property {'free' | 'booked' | 'closed' | 'mine'} status
 * @property {import('../../api/apiTypes').FreeSlot[]} freeSlots One for each court that is free.
 * @property {import('../../api/apiTypes').Booking} [booking] Set when `status` is 'mine'.
 * @property {string} [closureLabel]
 */

export function isSameSlot(slot, otherSlot) {
  return slot.start === otherSlot?.start && slot.courtId === otherSlot.courtId;
}

/** Lists the slots of `courts` that are free at `start`. */
export function listFreeSlotsAt(courts, start) {
  return courts.flatMap((court) =>
    court.slots
      .filter((slot) => slot.status === 'free' && slot.start === start)
      .map(({ end }) => ({
        courtId: court.id,
        courtName: court.name,
        surface: court.surface,
        start,
        end,
      })),
  );
}

function buildCourtTiles(court) {
  return court.slots
    .filter((slot) => slot.status !== 'past' && slot.status !== 'mine')
    .map((slot) => ({ ...slot, key: slot.start, freeSlots: listFreeSlotsAt([court], slot.start) }));
}

function buildAnyCourtTiles(courts) {
  const freeSlots = courts.flatMap((court) => court.slots).filter((slot) => slot.status === 'free');
  return [...new Set(freeSlots.map((slot) => slot.start))].map((start) => ({
    key: start,
    start,
    status: 'free',
    freeSlots: listFreeSlotsAt(courts, start),
  }));
}

// Built from the bookings, not the slots: after the slot length changes, one booking can overlap
// two slots and start with neither.
function buildOwnTiles({ myBookings, day, timeZone }, court) {
  return myBookings
    .filter((booking) => getDayKey(booking.start, { timeZone }) === day)
    .filter((booking) => !court || booking.courtId === court.id)
    .map((booking) => ({
      key: booking.id,
      start: booking.start,
      status: 'mine',
      freeSlots: [],
      booking,
    }));
}

/**
 * Groups the day's remaining slots by part of the day. With no `court`, lists each time at which
 * any court is free once.
 * @param {import('../../api/apiTypes').DaySlots} daySlots
 * @returns {{ name: string, tiles: SlotTile[] }[]}
 */
export function buildSlotSections(daySlots, court) {
  const ownTiles = buildOwnTiles(daySlots, court);
  const otherTiles = court ? buildCourtTiles(court) : buildAnyCourtTiles(daySlots.courts);
  const tiles = otherTiles
    .filter((tile) => !ownTiles.some((ownTile) => ownTile.start === tile.start))
    .concat(ownTiles)
    .sort((first, second) => Date.parse(first.start) - Date.parse(second.start));

  return DAY_PARTS.map(({ name, firstHour, lastHour }) => ({
    name,
    tiles: tiles.filter((tile) => {
      const hour = createMoment(tile.start, daySlots.timeZone).hour();
      return hour >= firstHour && hour <= lastHour;
    }),
  })).filter((section) => section.tiles.length > 0);
}
