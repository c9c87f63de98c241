import { StyleSheet, View } from 'react-native';
import { Row, Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatScore, isTiebreakSet } from '../score';

/** A score on one line, with the points of a tiebreak's loser as a superscript. */
export function ScoreLine({ sets, variant }) {
  return (
    <View accessible aria-label={formatScore(sets)} style={styles.line}>
      {sets.map((set, setIndex) => (
        <Row key={setIndex} gap="none" align="flex-start">
          <Text variant={variant}>{`${set.a}–${set.b}`}</Text>
          {isTiebreakSet(set) && (
            <Text variant="small" color="textMuted" style={styles.superscript}>
              {Math.min(set.tbA, set.tbB)}
            </Text>
          )}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  superscript: { top: -3 },
});
