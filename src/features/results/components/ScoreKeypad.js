import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Column, IconButton, Row, Text, Touchable, useHaptics } from '../../../components';
import { createStyles } from '../../../theme';
import { formatCellLabel } from '../formatCellLabel';
import { countStartedSets, isTiebreakField } from '../scoreEntry';

const GAME_KEY_ROWS = [
  [0, 1, 2, 3],
  [4, 5, 6, 7],
];
const TIEBREAK_KEY_ROWS = [
  [0, 1, 2, 3, 4],
  [5, 6, 7, 8, 9],
];
// Below this window height, shorter keys keep the tiebreak points and a score error in view.
const MIN_TALL_WINDOW_HEIGHT = 700;

/** `entry` comes from useScoreEntry. */
export function ScoreKeypad({ entry, players }) {
  const { t } = useTranslation('results');
  const styles = useStyles();
  const { triggerSelection } = useHaptics();
  const isWindowShort = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
  const { draft, cursor, pressDigit, pressDelete } = entry;
  const keyRows = isTiebreakField(cursor?.field) ? TIEBREAK_KEY_ROWS : GAME_KEY_ROWS;

  function handleDigitPress(digit) {
    triggerSelection();
    pressDigit(digit);
  }

  return (
    <Column gap="sm">
      <Row gap="none" style={styles.promptRow}>
        <Text variant="label" color="textMuted" align="center" aria-live="polite" isFlexible>
          {cursor ? formatCellLabel(cursor, players) : t('enter.tapToChange')}
        </Text>
        <IconButton
          icon="backspace-outline"
          label={t('enter.delete')}
          variant="plain"
          isDisabled={countStartedSets(draft) === 0}
          onPress={pressDelete}
        />
      </Row>
      {keyRows.map((digits, rowIndex) => (
        <Row key={rowIndex}>
          {digits.map((digit) => (
            <Touchable
              key={digit}
              isDisabled={!cursor}
              onPress={() => handleDigitPress(digit)}
              style={[styles.key, isWindowShort && styles.shortKey, !cursor && styles.disabledKey]}
            >
              <Text variant="headline">{digit}</Text>
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  promptRow: { paddingLeft: sizes.touchTarget, marginVertical: -spacing.sm },
  disabledKey: { opacity: 0.45 },
  key: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: colors.surfaceVariant,
  },
  shortKey: { height: sizes.touchTarget },
}));
