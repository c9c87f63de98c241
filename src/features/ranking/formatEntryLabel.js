import i18next from 'i18next';
import { getPlayerName } from '../../utils';

/** The accessibility label of a ranking entry, such as "Rank 4, Carla Muñoz, 420 points". */
export function formatEntryLabel(entry, details) {
  return [
    i18next.t('ranking:rank', { rank: entry.rank }),
    getPlayerName(entry),
    i18next.t('common:points', { count: entry.points }),
    details,
  ]
    .filter(Boolean)
    .join(', ');
}
