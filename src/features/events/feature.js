import { eventAreaReducer } from './eventAreaSlice';
import en from './locales/en.json';
import es from './locales/es.json';
import { ClubEventsScreen } from './screens/ClubEventsScreen';
import { ClubLocationScreen } from './screens/ClubLocationScreen';
import { EditEventScreen } from './screens/EditEventScreen';
import { EventDetailScreen } from './screens/EventDetailScreen';
import { EventSignupScreen } from './screens/EventSignupScreen';
import { PostEventScreen } from './screens/PostEventScreen';
import { UpcomingClubEventsScreen } from './screens/UpcomingClubEventsScreen';

export const eventsFeature = {
  screens: [
    { name: 'EventDetail', component: EventDetailScreen, path: '/e/:eventId' },
    {
      name: 'EventSignup',
      component: EventSignupScreen,
      path: '/e/:eventId/signup',
      options: { animation: 'slide_from_bottom' },
    },
    { name: 'EditEvent', component: EditEventScreen, path: '/clubs/:clubId/events/:eventId/edit' },
    { name: 'PostEvent', component: PostEventScreen, path: '/clubs/:clubId/events/new' },
    { name: 'ClubEvents', component: ClubEventsScreen, path: '/clubs/:clubId/events' },
    {
      name: 'UpcomingClubEvents',
      component: UpcomingClubEventsScreen,
      path: '/clubs/:clubId/events/upcoming',
    },
    { name: 'ClubLocation', component: ClubLocationScreen, path: '/clubs/:clubId/location' },
  ],
  locales: { en, es },
  reducers: { eventArea: eventAreaReducer },
  socketEventTags: { 'event:update': ['Events'] },
};
