import { formatDateTime } from '../../utils/dates.js';
import { NOTIFICATION_TEXTS } from './notificationTexts.js';
import { MATCH_TEXTS } from './texts.js';

const getAcceptMatchPath = ({ matchId }) => `/matches/${matchId}/accept`;
const getAcceptProposalPath = ({ matchId, proposalId }) =>
  `/matches/${matchId}/proposals/${proposalId}/accept`;

const OPTIONS_BY_TYPE = {
  invitation: { category: 'invitation', getAcceptPath: getAcceptMatchPath },
  playedMatchInvitation: { category: 'invitation', getAcceptPath: getAcceptMatchPath },
  matchAccepted: { category: 'matchUpdate' },
  playedMatchAccepted: { category: 'matchUpdate' },
  matchDeclined: { category: 'matchUpdate' },
  matchCancelled: { category: 'matchUpdate' },
  invitationExpired: { category: 'matchUpdate' },
  matchProposal: { category: 'matchUpdate', getAcceptPath: getAcceptProposalPath },
  proposalAccepted: { category: 'matchUpdate' },
  proposalDeclined: { category: 'matchUpdate' },
  matchCourtBooked: { category: 'matchUpdate' },
  matchCourtCancelled: { category: 'matchUpdate' },
  matchCourtReleased: { category: 'matchUpdate' },
};

function createNotificationType(type, { category, getAcceptPath }) {
  return {
    category,
    tab: 'Matches',
    render({ data, actorName, locale, timeZone }) {
      const { title, body, acceptTitle } = NOTIFICATION_TEXTS[locale][type]({
        name: actorName,
        when: formatDateTime(data.scheduledAt, { locale, timeZone }),
        place: data.place ?? MATCH_TEXTS[locale].unknownPlace,
      });
      const actions = getAcceptPath
        ? [{ id: 'accept', title: acceptTitle, path: getAcceptPath(data) }]
        : [];
      return { title, body, link: `/m/${data.matchId}`, actions };
    },
  };
}

export const matchNotificationTypes = Object.fromEntries(
  Object.entries(OPTIONS_BY_TYPE).map(([type, options]) => [
    type,
    createNotificationType(type, options),
  ]),
);
