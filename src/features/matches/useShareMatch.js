import { useTranslation } from 'react-i18next';

import { useCurrentUser, useSubmit } from '../../hooks';
import { useServices } from '../../services';
import { formatDateTime, formatInviteCode, getPlayerName, joinDetails } from '../../utils';
import { formatPlace, isInPast } from './matchDisplay';

/** Returns a function that shares a match's invite link if it has one, or else the match's link. */
export function useShareMatch() {
  const { t } = useTranslation('matches');
  const { share, publicUrl } = useServices();
  const user = useCurrentUser();

  function buildInvitationMessage(match) {
    return t(isInPast(match.scheduledAt) ? 'share.playedInvitation' : 'share.invitation', {
      name: user.displayName,
      details: joinDetails(formatDateTime(match.scheduledAt), formatPlace(match.place)),
      url: match.inviteUrl,
      code: formatInviteCode(match.inviteCode),
    });
  }

  function buildMatchMessage(match) {
    return t('share.match', {
      creatorName: getPlayerName(match.creator),
      opponentName: getPlayerName(match.opponent),
      details: joinDetails(formatDateTime(match.scheduledAt), match.place),
      url: `${publicUrl}/m/${match.id}`,
    });
  }

  const { submit: shareMatch } = useSubmit((match) =>
    share.shareMessage({
      title: t('share.title'),
      message: match.inviteUrl ? buildInvitationMessage(match) : buildMatchMessage(match),
    }),
  );
  return shareMatch;
}
