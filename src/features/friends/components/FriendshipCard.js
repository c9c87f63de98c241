import { useTranslation } from 'react-i18next';
import { Card, Column, IconTile, Row, Text } from '../../../components';
import { getFirstName } from '../../../utils';
import { FriendButton } from './FriendButton';

/** The next step towards a friendship with a player whose `friendship` is not yet accepted. */
export function FriendshipCard({ player }) {
  const { t } = useTranslation('friends');
  const { friendship } = player;
  const buttonProps = { player, size: 'medium' };

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="account-multiple-outline" />
        <Column gap="none" isFlexible>
          <Text variant="rowTitle">{t(`card.${friendship}`, { name: getFirstName(player) })}</Text>
          <Text variant="caption" color="textMuted">
            {t('card.benefit')}
          </Text>
        </Column>
      </Row>
      {friendship === 'none' && <FriendButton {...buttonProps} />}
      {friendship === 'received' && (
        <Row>
          <FriendButton {...buttonProps} action="decline" isFlexible />
          <FriendButton {...buttonProps} variant="primary" isFlexible />
        </Row>
      )}
    </Card>
  );
}
