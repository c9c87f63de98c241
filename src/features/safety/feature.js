import en from './locales/en.json';
import es from './locales/es.json';
import { BlockedPlayersScreen } from './screens/BlockedPlayersScreen';
import { ReportScreen } from './screens/ReportScreen';

export const safetyFeature = {
  screens: [
    { name: 'BlockedPlayers', component: BlockedPlayersScreen, path: '/settings/blocked' },
    { name: 'Report', component: ReportScreen, path: '/report/:subjectType/:subjectId' },
  ],
  locales: { en, es },
};
