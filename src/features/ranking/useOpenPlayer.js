import { useNavigation } from '@react-navigation/native';
import { useCurrentUser } from '../../hooks';

/** Returns a function that opens a player's profile, or Stats for the signed-in player. */
export function useOpenPlayer() {
  const navigation = useNavigation();
  const user = useCurrentUser();

  return function openPlayer(playerId) {
    navigation.navigate(playerId === user.id ? 'Stats' : 'PlayerProfile', { playerId });
  };
}
