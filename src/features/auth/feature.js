import en from './locales/en.json';
import es from './locales/es.json';
import { SignInScreen } from './screens/SignInScreen';

export const authFeature = {
  screens: [{ name: 'SignIn', component: SignInScreen, options: { animation: 'fade' } }],
  locales: { en, es },
};
