import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useCreateMatchCalendarLinkMutation } from '../../../api';
import { ListGroup, ListRow } from '../../../components';
import { useCurrentUser, useSubmit } from '../../../hooks';
import { getFirstName } from '../../../utils';
import { formatCourtSlot, isMatchPlayer, wasPlayed } from '../matchDisplay';

/** The note, the court, and what a player can do before the match. Renders nothing with no rows. */
export function MatchOptions({ match }) {
  const { t } = useTranslation('matches');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const [createCalendarLink] = useCreateMatchCalendarLinkMutation();
  const calendarExport = useSubmit(async () => {
    const { url } = await createCalendarLink({ id: match.id }).unwrap();
    await Linking.openURL(url);
  });
  const { id: matchId, booking, note } = match;
  const isMyUpcomingMatch = match.state === 'accepted' && isMatchPlayer(match, user.id);
  const hasUpcomingBooking = booking !== null && !wasPlayed(match);

  const rows = [
    note !== null && {
      icon: 'message-text-outline',
      tone: 'neutral',
      title: t('detail.noteFrom', { name: getFirstName(match.creator) }),
      subtitle: note,
    },
    hasUpcomingBooking && {
      icon: 'calendar-check',
      tone: 'success',
      title: t('detail.courtBooked'),
      subtitle: formatCourtSlot(booking),
    },
    match.inviteUrl !== null && {
      icon: 'qrcode',
      title: t('detail.inviteLink'),
      onPress: () => navigation.navigate('InviteLink', { matchId }),
    },
    isMyUpcomingMatch && {
      icon: 'calendar-plus',
      title: t('detail.addToCalendar'),
      isDisabled: calendarExport.isPending,
      onPress: calendarExport.submit,
    },
    match.allowedActions.includes('reschedule') && {
      icon: 'calendar-edit',
      title: t('detail.proposeChange'),
      onPress: () => navigation.navigate('ProposeChange', { matchId }),
    },
  ].filter(Boolean);

  return (
    rows.length > 0 && (
      <ListGroup>
        {rows.map((row) => (
          <ListRow key={row.icon} {...row} />
        ))}
      </ListGroup>
    )
  );
}
