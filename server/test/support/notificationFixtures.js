import { features } from '../../src/features/index.js';
import { formatDateTime } from '../../src/utils/dates.js';

const notificationTypes = {
  testInvitation: {
    category: 'invitation',
    tab: 'Matches',
    render: ({ data, actorName, locale, timeZone }) => ({
      title: { en: `${actorName} invites you`, es: `${actorName} te invita` }[locale],
      body: formatDateTime('2030-01-12T09:00:00Z', { locale, timeZone }),
      link: `/m/${data.matchId}`,
      actions: [{ id: 'accept', title: 'Accept', path: `/matches/${data.matchId}/accept` }],
    }),
  },
  testClubNews: {
    category: 'club',
    tab: 'Clubs',
    render: () => ({ title: 'Club news', body: '', link: '/clubs' }),
  },
};

/** The real features, and two notification types that belong to none of them. */
export const featuresWithTestNotifications = [...features, { notificationTypes }];
