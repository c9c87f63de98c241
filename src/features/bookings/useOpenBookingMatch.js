import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens a booking's match, or Schedule match when it has none. */
export function useOpenBookingMatch() {
  const navigation = useNavigation();
  return function openBookingMatch({ id, matchId }) {
    if (matchId) {
      navigation.navigate('MatchDetail', { matchId });
    } else {
      navigation.navigate('ScheduleMatch', { bookingId: id });
    }
  };
}
