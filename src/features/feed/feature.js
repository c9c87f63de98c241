import en from './locales/en.json';
import es from './locales/es.json';
import { FeedScreen } from './screens/FeedScreen';

export const feedFeature = {
  screens: [{ name: 'Feed', component: FeedScreen, path: '/feed' }],
  locales: { en, es },
};
