import { BookingReminderSync } from './components/BookingReminderSync';
import en from './locales/en.json';
import es from './locales/es.json';
import { refreshReminders } from './reminderThunks';
import { CourtDayScreen } from './screens/CourtDayScreen';
import { MyBookingsScreen } from './screens/MyBookingsScreen';

export const bookingsFeature = {
  screens: [
    { name: 'CourtDay', component: CourtDayScreen, path: '/clubs/:clubId/slots' },
    { name: 'MyBookings', component: MyBookingsScreen, path: '/bookings' },
  ],
  locales: { en, es },
  socketEventTags: {
    'booking:update': ['Bookings'],
    'booking:reminder': ['Bookings'],
    'slot:update': ['Courts'],
  },
  backgroundTasks: [refreshReminders],
  SignedInEffects: BookingReminderSync,
};
