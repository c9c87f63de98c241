import en from './locales/en.json';
import es from './locales/es.json';
import { SettingsScreen } from './screens/SettingsScreen';

export const settingsFeature = {
  screens: [{ name: 'Settings', component: SettingsScreen, path: '/settings' }],
  locales: { en, es },
};
