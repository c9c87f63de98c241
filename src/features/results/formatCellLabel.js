import i18next from 'i18next';
import { getFirstName } from '../../utils';
import { isTiebreakField } from './scoreEntry';

/** Names a cell of the score editor, such as "Elena's games in set 3". Side a is the viewer. */
export function formatCellLabel({ setIndex, field }, players) {
  const unit = isTiebreakField(field) ? 'tiebreak' : 'games';
  const owner = field === 'a' || field === 'tbA' ? 'mine' : 'opponent';
  return i18next.t(`results:enter.${unit}.${owner}`, {
    name: getFirstName(players.b),
    setNumber: setIndex + 1,
  });
}
