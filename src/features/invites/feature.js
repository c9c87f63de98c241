import en from './locales/en.json';
import es from './locales/es.json';
import { EnterCodeScreen } from './screens/EnterCodeScreen';
import { InviteLinkScreen } from './screens/InviteLinkScreen';
import { MatchInviteScreen } from './screens/MatchInviteScreen';

export const invitesFeature = {
  screens: [
    { name: 'InviteLink', component: InviteLinkScreen, path: '/m/:matchId/invite' },
    { name: 'MatchInvite', component: MatchInviteScreen, path: '/i/:code' },
    { name: 'EnterCode', component: EnterCodeScreen, path: '/enter-code' },
  ],
  locales: { en, es },
};
