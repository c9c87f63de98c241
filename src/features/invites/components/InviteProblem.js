import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';

const NEXT_ROUTE_BY_PROBLEM = {
  INVITE_NOT_FOUND: 'EnterCode',
  INVITE_EXPIRED: 'ScheduleMatch',
  INVITE_CANCELLED: 'ScheduleMatch',
  INVITE_ALREADY_USED: 'ScheduleMatch',
  OWN_INVITE: 'InviteLink',
  OWN_MATCH: 'MatchDetail',
};

export function isInviteProblem(error) {
  return error?.code in NEXT_ROUTE_BY_PROBLEM;
}

/** Says why a match invite cannot be accepted, and offers the next step. */
export function InviteProblem({ error: { code, matchId } }) {
  const { t } = useTranslation('invites');
  const navigation = useNavigation();
  // The server names the match only to its two players.
  const problem = code === 'INVITE_ALREADY_USED' && matchId ? 'OWN_MATCH' : code;

  return (
    <EmptyState
      title={t(`problems.${problem}.title`)}
      message={t(`problems.${problem}.message`)}
      action={{
        label: t(`problems.${problem}.action`),
        onPress: () => navigation.replace(NEXT_ROUTE_BY_PROBLEM[problem], matchId && { matchId }),
      }}
    />
  );
}
