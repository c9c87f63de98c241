import { useTranslation } from 'react-i18next';

import { useGetMatchInviteQuery } from '../../../api';
import { Banner, ListGroup } from '../../../components';
import { formatDateTime } from '../../../utils';
import { usePendingInvite } from '../usePendingInvite';
import { isInviteProblem } from './InviteProblem';
import { InviterRow } from './InviterRow';

/** For Sign-in: shows the match invite that opens afterwards. Renders nothing with none. */
export function PendingInviteBanner() {
  const { t } = useTranslation('invites');
  const pendingInvite = usePendingInvite();
  const { currentData: invite, error } = useGetMatchInviteQuery(
    { code: pendingInvite?.code },
    { skip: pendingInvite?.kind !== 'match' },
  );

  if (isInviteProblem(error)) {
    return <Banner tone="warning" title={t(`problems.${error.code}.title`)} />;
  }
  if (!invite) {
    return null;
  }
  return (
    <ListGroup>
      <InviterRow
        invite={invite}
        subtitle={t('invite.continueToAccept', { when: formatDateTime(invite.scheduledAt) })}
      />
    </ListGroup>
  );
}
