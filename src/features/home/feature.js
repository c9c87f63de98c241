import en from './locales/en.json';
import es from './locales/es.json';
import { HomeScreen } from './screens/HomeScreen';

export const homeFeature = { TabScreen: HomeScreen, locales: { en, es } };
