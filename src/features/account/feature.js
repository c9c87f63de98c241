import en from './locales/en.json';
import es from './locales/es.json';
import { AboutScreen } from './screens/AboutScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';

export const accountFeature = {
  screens: [
    { name: 'About', component: AboutScreen, path: '/about' },
    { name: 'DeleteAccount', component: DeleteAccountScreen, path: '/delete-account' },
  ],
  locales: { en, es },
};
