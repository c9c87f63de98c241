import en from './locales/en.json';
import es from './locales/es.json';
import { FindScreen } from './screens/FindScreen';

export const findFeature = {
  TabScreen: FindScreen,
  locales: { en, es },
};
