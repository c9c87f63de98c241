import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';
import { ListGroup, ListRow } from '../../../components';
import { createStyles } from '../../../theme';
import { listGroupClubs, listGroupEvents } from '../mapPins';
import { EventRow } from './EventRow';

/** The selected pin's events, and its clubs that have none. It leaves the attribution uncovered. */
export function GroupCard({ group }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const events = listGroupEvents(group);
  const clubsWithoutEvents = listGroupClubs(group).filter(
    (club) => !events.some((event) => event.clubId === club.id),
  );

  return (
    <ScrollView style={styles.card}>
      <ListGroup>
        {events.map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
        {clubsWithoutEvents.map((club) => (
          <ListRow
            key={club.id}
            icon="tennis"
            title={club.name}
            subtitle={club.address || club.city}
            onPress={() =>
              navigation.push('UpcomingClubEvents', { clubId: club.id, clubName: club.name })
            }
          />
        ))}
      </ListGroup>
    </ScrollView>
  );
}

const useStyles = createStyles(({ radius, sizes, spacing }) => ({
  card: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    bottom: sizes.touchTarget + spacing.xl,
    maxHeight: '38%',
    borderRadius: radius.card,
  },
}));
