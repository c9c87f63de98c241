import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { deleteValue, enterDigit, findErrorCell, findNextCell } from './scoreEntry';

/** Connects ScoreEditor and ScoreKeypad to the `draft` field of a form. */
export function useScoreEntry(control) {
  const { field } = useController({ control, name: 'draft' });
  const draft = field.value;
  const [cursor, setCursor] = useState(() => findNextCell(draft));
  const [scoreError, setScoreError] = useState(null);

  function applyChange(change) {
    field.onChange(change.draft);
    setCursor(change.cursor);
    setScoreError(null);
  }

  function selectCell(cell) {
    Keyboard.dismiss();
    setCursor(cell);
  }

  /** Returns whether `error` was a refused score, which the editor then shows. */
  function handleSubmitError(error) {
    if (error.code !== 'INVALID_SCORE') {
      return false;
    }
    setScoreError(error);
    selectCell(findErrorCell(draft, error));
    return true;
  }

  return {
    draft,
    cursor,
    scoreError,
    selectCell,
    handleSubmitError,
    clearCursor: () => setCursor(null),
    pressDigit: (digit) => applyChange(enterDigit({ draft, cursor }, digit)),
    pressDelete: () => applyChange(deleteValue({ draft, cursor })),
  };
}
