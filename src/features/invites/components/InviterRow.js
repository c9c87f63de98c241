import { useTranslation } from 'react-i18next';

import { PlayerRow } from '../../../components';
import { getFirstName } from '../../../utils';
import { isInPast } from '../../matches';

export function InviterRow({ invite, ...rowProps }) {
  const { t } = useTranslation('invites');
  const titleKey = isInPast(invite.scheduledAt) ? 'invite.didYouPlay' : 'invite.invitesYou';
  return (
    <PlayerRow
      player={invite.creator}
      title={t(titleKey, { name: getFirstName(invite.creator) })}
      {...rowProps}
    />
  );
}
