import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, PlayerRow, Sheet } from '../../../components';
import { joinDetails } from '../../../utils';
import { formatLevelAndCity } from '../memberText';

/** Asks which of several players a listed name is. Open while `row` is set. */
export function ImportCandidateSheet({ row, chosenPlayer, onChoosePlayer, onClose }) {
  const { t } = useTranslation('members');

  function choosePlayer(player) {
    onChoosePlayer(row, player);
    onClose();
  }

  return (
    <Sheet
      isOpen={row !== null}
      onClose={onClose}
      title={t('import.whichPlayer', { name: row?.name })}
    >
      <ListGroup>
        {row?.candidates.map((player) => (
          <PlayerRow
            key={player.id}
            player={player}
            subtitle={joinDetails(
              formatLevelAndCity(player),
              player.membership === 'member' && t('register.membership.member'),
            )}
            role="radio"
            isSelected={player.id === chosenPlayer?.id}
            onPress={() => choosePlayer(player)}
          />
        ))}
        <ListRow
          icon="email-plus-outline"
          title={t('import.noneOfThese')}
          subtitle={t('import.noneOfTheseHint')}
          role="radio"
          isSelected={!chosenPlayer}
          onPress={() => choosePlayer(null)}
        />
      </ListGroup>
    </Sheet>
  );
}
