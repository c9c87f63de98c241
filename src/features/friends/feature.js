import en from './locales/en.json';
import es from './locales/es.json';
import { FriendsScreen } from './screens/FriendsScreen';

export const friendsFeature = {
  screens: [{ name: 'Friends', component: FriendsScreen, path: '/friends' }],
  locales: { en, es },
  socketEventTags: { 'friend:update': ['Friends', 'Players', 'Matches', 'Events'] },
};
