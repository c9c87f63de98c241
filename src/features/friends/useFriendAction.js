import { useTranslation } from 'react-i18next';
import {
  useAcceptFriendRequestMutation,
  useAddFriendMutation,
  useRemoveFriendMutation,
} from '../../api';
import { showSuccessToast, useConfirmation, useHaptics } from '../../components';
import { useSubmit } from '../../hooks';
import { getFirstName } from '../../utils';

/** @param {'add' | 'accept' | 'decline' | 'withdraw' | 'unfriend'} action */
export function useFriendAction(player, action) {
  const { t } = useTranslation('friends');
  const { triggerSuccess } = useHaptics();
  const requestConfirmation = useConfirmation();
  const [addFriend] = useAddFriendMutation();
  const [acceptFriendRequest] = useAcceptFriendRequestMutation();
  const [removeFriend] = useRemoveFriendMutation();
  const name = getFirstName(player);

  const mutationByAction = {
    add: addFriend,
    accept: acceptFriendRequest,
    decline: removeFriend,
    withdraw: removeFriend,
    unfriend: removeFriend,
  };

  const { submit, isPending } = useSubmit(async () => {
    const response = await mutationByAction[action]({ userId: player.id }).unwrap();
    // A request that crosses the other player's accepts it.
    const outcome = response?.friendship === 'accepted' ? 'accept' : action;
    triggerSuccess();
    showSuccessToast(t(`actions.${outcome}.success`, { name }));
  });

  function confirmUnfriend() {
    return requestConfirmation({
      title: t('actions.unfriend.title', { name }),
      message: t('actions.unfriend.message'),
      confirmLabel: t('actions.unfriend.label'),
      isDestructive: true,
    });
  }

  async function performAction() {
    if (action !== 'unfriend' || (await confirmUnfriend())) {
      await submit();
    }
  }

  return { performAction, isPending };
}
