import en from './locales/en.json';
import es from './locales/es.json';
import { DisputeResultScreen } from './screens/DisputeResultScreen';
import { EnterResultScreen } from './screens/EnterResultScreen';
import { ResultsGridScreen } from './screens/ResultsGridScreen';
import { ValidateResultScreen } from './screens/ValidateResultScreen';

export const resultsFeature = {
  screens: [
    { name: 'EnterResult', component: EnterResultScreen, path: '/m/:matchId/result' },
    { name: 'ValidateResult', component: ValidateResultScreen, path: '/m/:matchId/validate' },
    { name: 'DisputeResult', component: DisputeResultScreen, path: '/m/:matchId/dispute' },
    { name: 'ResultsGrid', component: ResultsGridScreen, path: '/results' },
  ],
  locales: { en, es },
  socketEventTags: { 'result:validated': ['Results', 'Trophies', 'Me', 'Players'] },
};
