import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../../components';
import { formatDateTime, getFirstName, joinDetails } from '../../../utils';
import { ClashWarning, formatPlace, isInPast, MatchCover } from '../../matches';
import { InviterRow } from './InviterRow';

/** @param {{ invite: import('../../../api/apiTypes').MatchInvite }} props */
export function InviteDetails({ invite }) {
  const { t } = useTranslation('invites');
  const navigation = useNavigation();
  const { creator } = invite;
  const expiry = formatDateTime(invite.expiresAt, { isInline: true });

  return (
    <>
      <MatchCover
        surface={invite.surface}
        badge={t('invite.badge')}
        scheduledAt={invite.scheduledAt}
        location={formatPlace(invite.place)}
        format={invite.format}
      />
      {invite.clash && <ClashWarning clash={invite.clash} />}
      <ListGroup>
        <InviterRow
          invite={invite}
          subtitle={joinDetails(creator.displayName, t(`common:level.${creator.level}`))}
          onPress={() => navigation.navigate('PlayerProfile', { playerId: creator.id })}
        />
        {invite.note !== null && (
          <ListRow
            icon="message-text-outline"
            tone="neutral"
            title={t('matches:detail.noteFrom', { name: getFirstName(creator) })}
            subtitle={invite.note}
          />
        )}
        <ListRow
          icon="timer-sand"
          tone="neutral"
          title={t(
            isInPast(invite.scheduledAt) ? 'invite.confirmToCount' : 'matches:detail.firstToAccept',
          )}
          subtitle={t('invite.validUntil', { expiry })}
        />
      </ListGroup>
    </>
  );
}
