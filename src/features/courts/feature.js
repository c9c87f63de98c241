import en from './locales/en.json';
import es from './locales/es.json';
import { BookingsOverviewScreen } from './screens/BookingsOverviewScreen';
import { CloseCourtsScreen } from './screens/CloseCourtsScreen';
import { ClubCourtsScreen } from './screens/ClubCourtsScreen';
import { EditCourtScreen } from './screens/EditCourtScreen';

export const courtsFeature = {
  screens: [
    { name: 'ClubCourts', component: ClubCourtsScreen, path: '/clubs/:clubId/courts' },
    { name: 'EditCourt', component: EditCourtScreen, path: '/clubs/:clubId/courts/edit' },
    { name: 'CloseCourts', component: CloseCourtsScreen, path: '/clubs/:clubId/courts/close' },
    {
      name: 'BookingsOverview',
      component: BookingsOverviewScreen,
      path: '/clubs/:clubId/bookings',
    },
  ],
  locales: { en, es },
  socketEventTags: { 'court:update': ['Courts'] },
};
