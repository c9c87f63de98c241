import en from './locales/en.json';
import es from './locales/es.json';
import { MatchDetailScreen } from './screens/MatchDetailScreen';
import { MatchesScreen } from './screens/MatchesScreen';
import { OpenMatchesScreen } from './screens/OpenMatchesScreen';
import { ProposeChangeScreen } from './screens/ProposeChangeScreen';
import { ScheduleMatchScreen } from './screens/ScheduleMatchScreen';

export const matchesFeature = {
  TabScreen: MatchesScreen,
  screens: [
    { name: 'ScheduleMatch', component: ScheduleMatchScreen, path: '/schedule' },
    { name: 'MatchDetail', component: MatchDetailScreen, path: '/m/:matchId' },
    { name: 'ProposeChange', component: ProposeChangeScreen, path: '/m/:matchId/propose' },
    { name: 'OpenMatches', component: OpenMatchesScreen, path: '/open-matches' },
  ],
  locales: { en, es },
  socketEventTags: { invitation: ['Matches'], 'match:update': ['Matches'] },
};
