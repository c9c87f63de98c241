import { getPagedItems } from '../../../api';
import { ListGroup, NextPageButton, QueryState, SectionLabel } from '../../../components';
import { FriendRow } from './FriendRow';

/** A short paged list above the screen's main one. It renders nothing when it has no players. */
export function FriendSection({ title, query }) {
  const players = getPagedItems(query.currentData);
  return (
    <QueryState query={query} skeleton={null} isEmpty={() => players.length === 0} isSection>
      {() => (
        <>
          <SectionLabel title={title} />
          <ListGroup>
            {players.map((player) => (
              <FriendRow key={player.id} player={player} />
            ))}
          </ListGroup>
          <NextPageButton query={query} />
        </>
      )}
    </QueryState>
  );
}
