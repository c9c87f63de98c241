import en from './locales/en.json';
import es from './locales/es.json';
import { ClubQrScreen } from './screens/ClubQrScreen';
import { ImportMembersScreen } from './screens/ImportMembersScreen';
import { InviteMemberScreen } from './screens/InviteMemberScreen';
import { MemberDetailScreen } from './screens/MemberDetailScreen';
import { MemberInvitationScreen } from './screens/MemberInvitationScreen';
import { MembersScreen } from './screens/MembersScreen';
import { RegisterMembersScreen } from './screens/RegisterMembersScreen';

export const membersFeature = {
  screens: [
    { name: 'RegisterMembers', component: RegisterMembersScreen, path: '/clubs/:clubId/register' },
    { name: 'ClubQr', component: ClubQrScreen, path: '/clubs/:clubId/qr' },
    { name: 'InviteMember', component: InviteMemberScreen, path: '/clubs/:clubId/invite' },
    { name: 'ImportMembers', component: ImportMembersScreen, path: '/clubs/:clubId/import' },
    { name: 'Members', component: MembersScreen, path: '/clubs/:clubId/members' },
    { name: 'MemberDetail', component: MemberDetailScreen, path: '/clubs/:clubId/members/:userId' },
    {
      name: 'MemberInvitation',
      component: MemberInvitationScreen,
      path: '/clubs/:clubId/invitations/:invitationId',
    },
  ],
  locales: { en, es },
};
