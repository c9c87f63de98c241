import en from './locales/en.json';
import es from './locales/es.json';
import { PlayerProfileScreen } from './screens/PlayerProfileScreen';

export const playersFeature = {
  screens: [{ name: 'PlayerProfile', component: PlayerProfileScreen, path: '/players/:playerId' }],
  locales: { en, es },
};
