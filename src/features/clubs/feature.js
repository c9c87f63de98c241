import en from './locales/en.json';
import es from './locales/es.json';
import { ClubDetailScreen } from './screens/ClubDetailScreen';
import { ClubInviteScreen } from './screens/ClubInviteScreen';
import { ClubsScreen } from './screens/ClubsScreen';
import { RequestClubAccessScreen } from './screens/RequestClubAccessScreen';

export const clubsFeature = {
  TabScreen: ClubsScreen,
  screens: [
    { name: 'ClubDetail', component: ClubDetailScreen, path: '/clubs/:clubId' },
    { name: 'ClubInvite', component: ClubInviteScreen, path: '/c/:code' },
    { name: 'RequestClubAccess', component: RequestClubAccessScreen, path: '/club-access' },
  ],
  locales: { en, es },
  socketEventTags: { 'club:update': ['Clubs', 'Members', 'Bookings'] },
};
