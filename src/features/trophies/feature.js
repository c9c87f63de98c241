import { celebratedTrophiesReducer } from './celebratedTrophiesSlice';
import { TrophyCelebration } from './components/TrophyCelebration';
import en from './locales/en.json';
import es from './locales/es.json';
import { TrophiesScreen } from './screens/TrophiesScreen';

export const trophiesFeature = {
  screens: [{ name: 'Trophies', component: TrophiesScreen, path: '/trophies' }],
  locales: { en, es },
  reducers: { celebratedTrophyCodes: celebratedTrophiesReducer },
  SignedInEffects: TrophyCelebration,
};
