export { formatCourt, formatSlotPeriod } from './bookingText';
export { BookingRow } from './components/BookingRow';
export { ClubCourtsSection } from './components/ClubCourtsSection';
export { ClubDateStrip } from './components/ClubDateStrip';
export { CourtChip } from './components/CourtChip';
export { CourtRow } from './components/CourtRow';
export { MyBookingsSection } from './components/MyBookingsSection';
export { useClubDay } from './useClubDay';
export { useClubUpdates } from './useClubUpdates';
