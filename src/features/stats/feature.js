import en from './locales/en.json';
import es from './locales/es.json';
import { StatsScreen } from './screens/StatsScreen';

export const statsFeature = {
  screens: [{ name: 'Stats', component: StatsScreen, path: '/stats' }],
  locales: { en, es },
};
