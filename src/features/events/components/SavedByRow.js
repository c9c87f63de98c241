import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  AvatarStack,
  IconTile,
  ListGroup,
  PlayerRow,
  Row,
  Sheet,
  Text,
  Touchable,
} from '../../../components';
import { createStyles } from '../../../theme';
import { getFirstName, useDisclosure } from '../../../utils';

const NAMED_FRIEND_COUNT = 2;

function formatSavers(t, { names, saveCount }) {
  const otherCount = saveCount - names.length;
  if (names.length === 0) {
    return t('savedBy.players', { count: saveCount });
  }
  return otherCount > 0
    ? t('savedBy.friendsAndOthers', { names: names.join(', '), count: otherCount })
    : t('savedBy.friends', { first: names[0], second: names[1], count: names.length });
}

export function SavedByRow({ event: { savedByFriends, saveCount } }) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const namedFriends = savedByFriends.slice(0, NAMED_FRIEND_COUNT);
  const summary = (
    <Text color="textMuted" isFlexible>
      {formatSavers(t, { names: namedFriends.map(getFirstName), saveCount })}
    </Text>
  );

  function openProfile(playerId) {
    sheet.close();
    navigation.navigate('PlayerProfile', { playerId });
  }

  if (savedByFriends.length === 0) {
    return (
      <Row gap="md" style={styles.row}>
        <IconTile icon="bookmark-multiple" tone="neutral" />
        {summary}
      </Row>
    );
  }
  return (
    <>
      <Touchable onPress={sheet.open}>
        <Row gap="md" style={styles.row}>
          <AvatarStack players={namedFriends} />
          {summary}
        </Row>
      </Touchable>
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t('savedBy.title')}>
        <ListGroup>
          {savedByFriends.map((friend) => (
            <PlayerRow key={friend.id} player={friend} onPress={() => openProfile(friend.id)} />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({ row: { paddingVertical: spacing.md } }));
