import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetPlayerQuery, useListMatchOpponentsQuery } from '../../../api';
import { ChipRow, SectionLabel } from '../../../components';
import { getFirstName, useDisclosure } from '../../../utils';
import { OpponentSearchSheet } from './OpponentSearchSheet';
import { RecipientOption } from './RecipientOption';

/** Lists suggested opponents, after the player that the screen opened with or a search found. */
function useOpponents(firstPlayerId) {
  const opponents = useListMatchOpponentsQuery({}).data?.items ?? [];
  const firstPlayer = useGetPlayerQuery(
    { id: firstPlayerId },
    { skip: !firstPlayerId },
  ).currentData;
  const otherPlayers = opponents.filter(({ id }) => id !== firstPlayerId);
  return firstPlayer ? [firstPlayer, ...otherPlayers] : otherPlayers;
}

export function RecipientPicker({ recipient, onChange, hasOpenOption }) {
  const { t } = useTranslation('matches');
  const searchSheet = useDisclosure();
  const scrollViewRef = useRef(null);
  const [firstPlayerId, setFirstPlayerId] = useState(recipient.playerId);
  const opponents = useOpponents(firstPlayerId);
  const selectPlayer = (player) => onChange({ kind: 'player', playerId: player.id });

  function handleSearchSelect(player) {
    searchSheet.close();
    setFirstPlayerId(player.id);
    selectPlayer(player);
    scrollViewRef.current.scrollTo({ x: 0, animated: false });
  }

  return (
    <>
      <SectionLabel
        title={t('fields.opponent')}
        actionLabel={t('search.open')}
        onAction={searchSheet.open}
      />
      <ChipRow ref={scrollViewRef} role="radiogroup" aria-label={t('fields.opponent')}>
        {(hasOpenOption ? ['link', 'open'] : ['link']).map((kind) => (
          <RecipientOption
            key={kind}
            label={t(`recipient.${kind}`)}
            isOpen={kind === 'open'}
            isSelected={recipient.kind === kind}
            onPress={() => onChange({ kind })}
          />
        ))}
        {opponents.map((player) => (
          <RecipientOption
            key={player.id}
            label={getFirstName(player)}
            player={player}
            isSelected={recipient.playerId === player.id}
            onPress={() => selectPlayer(player)}
          />
        ))}
      </ChipRow>
      <OpponentSearchSheet
        isOpen={searchSheet.isOpen}
        onClose={searchSheet.close}
        onSelect={handleSearchSelect}
      />
    </>
  );
}
