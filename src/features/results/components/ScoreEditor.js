import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Card, Column, Divider, Icon, Row, Text } from '../../../components';
import { getFirstName } from '../../../utils';
import { isTiebreakSet } from '../score';
import { countStartedSets, findNextCell } from '../scoreEntry';
import { ScoreCell } from './ScoreCell';

const MIN_VISIBLE_SET_COUNT = 3;
const AVATAR_SIZE = 36;

/** Sets 4 and 5 appear only when they are needed, to leave room for the names. */
function countVisibleSets({ draft, cursor }) {
  const setIndexes = [cursor, findNextCell(draft)].map((cell) => cell?.setIndex ?? 0);
  return Math.max(MIN_VISIBLE_SET_COUNT, countStartedSets(draft), Math.max(...setIndexes) + 1);
}

function SetColumn({ entry, players, setIndex }) {
  const { t } = useTranslation('results');
  const { tbA, tbB } = entry.draft[setIndex];
  const isInvalid = entry.scoreError?.setIndex === setIndex;

  return (
    <Column gap="sm" style={styles.setColumn}>
      <Text variant="label" color={isInvalid ? 'error' : 'textMuted'} align="center">
        {t('enter.set', { setNumber: setIndex + 1 })}
      </Text>
      <ScoreCell
        entry={entry}
        players={players}
        cell={{ setIndex, field: 'a' }}
        superscript={tbA}
      />
      <ScoreCell
        entry={entry}
        players={players}
        cell={{ setIndex, field: 'b' }}
        superscript={tbB}
      />
    </Column>
  );
}

function TiebreakRow({ entry, players, setIndex }) {
  const { t } = useTranslation('results');
  return (
    <>
      <Divider />
      <Row gap="xs">
        <Text variant="captionStrong" color="textMuted" isFlexible>
          {t('enter.tiebreak.title', { setNumber: setIndex + 1 })}
        </Text>
        <Avatar player={players.a} size={28} />
        <ScoreCell entry={entry} players={players} cell={{ setIndex, field: 'tbA' }} isSmall />
        <ScoreCell entry={entry} players={players} cell={{ setIndex, field: 'tbB' }} isSmall />
        <Avatar player={players.b} size={28} />
      </Row>
    </>
  );
}

function ScoreErrorMessage({ draft, error: { setIndex, reason } }) {
  const { t } = useTranslation('results');
  return (
    <Row align="flex-start">
      <Icon name="alert-circle" size={18} color="error" />
      <Text role="alert" aria-live="assertive" variant="captionStrong" color="error" isFlexible>
        {t(`scoreErrors.${reason}`, { ...draft[setIndex], setNumber: setIndex + 1 })}
      </Text>
    </Row>
  );
}

/** The scoreboard that ScoreKeypad fills in. `entry` comes from useScoreEntry. */
export function ScoreEditor({ entry, players }) {
  const { draft, cursor, scoreError } = entry;
  const visibleSets = draft.slice(0, countVisibleSets(entry));
  const hasNames = visibleSets.length === MIN_VISIBLE_SET_COUNT;

  return (
    <Card>
      <Row align="flex-end" style={styles.grid}>
        <Column gap="sm" style={hasNames ? styles.nameColumn : styles.avatarColumn}>
          {[players.a, players.b].map((player) => (
            <Row key={player.id} style={styles.player}>
              <Avatar player={player} size={AVATAR_SIZE} />
              {hasNames && (
                <Text variant="rowTitle" numberOfLines={1} isFlexible>
                  {getFirstName(player)}
                </Text>
              )}
            </Row>
          ))}
        </Column>
        {visibleSets.map((_, setIndex) => (
          <SetColumn key={setIndex} entry={entry} players={players} setIndex={setIndex} />
        ))}
      </Row>
      {scoreError && <ScoreErrorMessage draft={draft} error={scoreError} />}
      {cursor && isTiebreakSet(draft[cursor.setIndex]) && (
        <TiebreakRow entry={entry} players={players} setIndex={cursor.setIndex} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 6 },
  nameColumn: { flex: 1, minWidth: 106 },
  avatarColumn: { flex: 1, minWidth: AVATAR_SIZE },
  player: { height: 56 },
  setColumn: { width: 52, flexShrink: 1 },
});
