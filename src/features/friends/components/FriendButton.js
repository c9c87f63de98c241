import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../../components';
import { useFriendAction } from '../useFriendAction';

const ACTION_BY_FRIENDSHIP = {
  none: 'add',
  sent: 'withdraw',
  received: 'accept',
  accepted: 'unfriend',
};

const ACTION_ICONS = {
  add: 'account-plus',
  accept: 'check',
  decline: 'close',
  withdraw: 'close',
  unfriend: 'account-minus-outline',
};

/** `action` defaults to the one that `player.friendship` calls for. */
export function FriendButton({
  player,
  action = ACTION_BY_FRIENDSHIP[player.friendship],
  ...buttonProps
}) {
  const { t } = useTranslation('friends');
  const { performAction, isPending } = useFriendAction(player, action);
  return (
    <Button
      label={t(`actions.${action}.label`)}
      icon={ACTION_ICONS[action]}
      variant="secondary"
      isPending={isPending}
      onPress={performAction}
      {...buttonProps}
    />
  );
}

export function FriendIconButton({ player, action, variant }) {
  const { t } = useTranslation('friends');
  const { performAction, isPending } = useFriendAction(player, action);
  return (
    <IconButton
      label={t(`actions.${action}.namedLabel`, { name: player.displayName })}
      icon={ACTION_ICONS[action]}
      variant={variant}
      isPending={isPending}
      onPress={performAction}
    />
  );
}
