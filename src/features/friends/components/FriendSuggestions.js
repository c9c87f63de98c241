import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Card, ChipRow, SectionLabel, Text, Touchable } from '../../../components';
import { spacing } from '../../../theme';
import { FriendButton } from './FriendButton';

function SuggestionCard({ player }) {
  const { t } = useTranslation('friends');
  const navigation = useNavigation();

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.push('PlayerProfile', { playerId: player.id })}
        style={styles.player}
      >
        <Avatar player={player} size={52} />
        <Text variant="bodyStrong" align="center" numberOfLines={1} style={styles.name}>
          {player.displayName}
        </Text>
      </Touchable>
      <FriendButton
        player={player}
        size="medium"
        label={t('common:actions.add')}
        aria-label={t('actions.add.namedLabel', { name: player.displayName })}
      />
    </Card>
  );
}

export function FriendSuggestions({ players }) {
  const { t } = useTranslation('friends');
  if (players.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel title={t('suggestions')} />
      <ChipRow>
        {players.map((player) => (
          <SuggestionCard key={player.id} player={player} />
        ))}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  card: { width: 136, gap: spacing.sm, paddingHorizontal: spacing.md },
  player: { alignItems: 'center', gap: spacing.sm },
  name: { alignSelf: 'stretch' },
});
