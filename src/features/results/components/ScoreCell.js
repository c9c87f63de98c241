import { useTranslation } from 'react-i18next';
import { Text, Touchable } from '../../../components';
import { createStyles } from '../../../theme';
import { formatCellLabel } from '../formatCellLabel';

export function ScoreCell({ entry, players, cell, superscript = null, isSmall = false }) {
  const { t } = useTranslation('results');
  const styles = useStyles();
  const { draft, cursor, scoreError, selectCell } = entry;
  const value = draft[cell.setIndex][cell.field];
  const isSelected = cursor?.setIndex === cell.setIndex && cursor.field === cell.field;
  const isInvalid = scoreError?.setIndex === cell.setIndex;

  return (
    <Touchable
      aria-label={`${formatCellLabel(cell, players)}: ${value ?? t('enter.emptyCell')}`}
      isSelected={isSelected}
      onPress={() => selectCell(cell)}
      style={[
        styles.cell,
        isSmall && styles.smallCell,
        isSelected && styles.selectedCell,
        isInvalid && styles.invalidCell,
        isInvalid && isSelected && styles.selectedInvalidCell,
      ]}
    >
      <Text aria-hidden variant={isSmall ? 'title' : 'headline'}>
        {value}
      </Text>
      {superscript !== null && (
        <Text aria-hidden variant="small" color="textMuted" style={styles.superscript}>
          {superscript}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  cell: {
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    backgroundColor: colors.surfaceVariant,
  },
  smallCell: { width: 52, height: sizes.touchTarget },
  selectedCell: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  invalidCell: { backgroundColor: colors.errorContainer },
  selectedInvalidCell: { borderColor: colors.error },
  superscript: { position: 'absolute', top: 2, right: spacing.xs },
}));
