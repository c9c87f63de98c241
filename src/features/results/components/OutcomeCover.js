import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CourtCover, Text } from '../../../components';
import { useCurrentUser } from '../../../hooks';

/** "You won" or "You lost", for a player of a match that has a score. */
export function OutcomeCover({ match, caption }) {
  const { t } = useTranslation('results');
  const user = useCurrentUser();

  return (
    <CourtCover surface={match.surface} layout="card" hasBall style={styles.cover}>
      <Text variant="display" color="onCover">
        {t(match.winnerId === user.id ? 'validate.won' : 'validate.lost')}
      </Text>
      <Text variant="bodyStrong" color="onCover">
        {caption}
      </Text>
    </CourtCover>
  );
}

const styles = StyleSheet.create({ cover: { minHeight: 150 } });
