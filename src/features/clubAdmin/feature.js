import en from './locales/en.json';
import es from './locales/es.json';
import { ClubAdminScreen } from './screens/ClubAdminScreen';
import { ClubSettingsScreen } from './screens/ClubSettingsScreen';

export const clubAdminFeature = {
  screens: [
    { name: 'ClubAdmin', component: ClubAdminScreen, path: '/clubs/:clubId/admin' },
    { name: 'ClubSettings', component: ClubSettingsScreen, path: '/clubs/:clubId/settings' },
  ],
  locales: { en, es },
};
