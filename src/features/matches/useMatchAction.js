import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { api } from '../../api';
import { showSuccessToast, useConfirmation, useHaptics } from '../../components';
import { useSubmit } from '../../hooks';
import { useRequestNotificationPermission } from '../notifications';

const ACTIONS = {
  accept: { endpointName: 'acceptMatch', isAcceptance: true },
  acceptProposal: { endpointName: 'acceptProposal', isAcceptance: true },
  decline: { endpointName: 'declineMatch', isDestructive: true },
  cancelInvitation: { endpointName: 'cancelMatch', isDestructive: true },
  cancelMatch: { endpointName: 'cancelMatch', isDestructive: true },
  declineProposal: { endpointName: 'declineProposal' },
  withdrawProposal: { endpointName: 'withdrawProposal' },
};

/** Runs one action on a match, with its confirmation, pending state and feedback. */
export function useMatchAction({ match, action, onSuccess }) {
  const { t } = useTranslation('matches');
  const dispatch = useDispatch();
  const { triggerSuccess } = useHaptics();
  const requestConfirmation = useConfirmation();
  const requestNotificationPermission = useRequestNotificationPermission();
  const { endpointName, isAcceptance, isDestructive } = ACTIONS[action];

  const { submit, isPending } = useSubmit(async () => {
    const request = { id: match.id, proposalId: match.proposal?.id };
    await dispatch(api.endpoints[endpointName].initiate(request, { track: false })).unwrap();
    showSuccessToast(t(`actions.${action}.success`));
    onSuccess?.();
    if (isAcceptance) {
      triggerSuccess();
      requestNotificationPermission();
    }
  });

  function confirmAction() {
    const courtNotice = match.booking?.isMadeWithMatch && t('actions.courtReleaseNotice');
    return requestConfirmation({
      title: t(`actions.${action}.confirmTitle`),
      message: [t(`actions.${action}.confirmMessage`), courtNotice].filter(Boolean).join(' '),
      confirmLabel: t(`actions.${action}.confirmLabel`),
      cancelLabel: t('actions.goBack'),
      isDestructive: true,
    });
  }

  async function runAction() {
    if (!isDestructive || (await confirmAction())) {
      await submit();
    }
  }

  return { runAction, isPending };
}
