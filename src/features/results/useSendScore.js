import { useTranslation } from 'react-i18next';
import { useEditResultMutation, useSubmitResultMutation } from '../../api';
import { showSuccessToast, useHaptics } from '../../components';
import { useMatchSides } from './useMatchSides';

/** Returns a function that sends `sets`, in the API's sides, for the opponent to confirm. */
export function useSendScore(match) {
  const { t } = useTranslation('results');
  const { opponentName } = useMatchSides(match);
  const { triggerSuccess } = useHaptics();
  const [submitResult] = useSubmitResultMutation();
  const [editResult] = useEditResultMutation();

  return async function sendScore(sets) {
    const saveResult = match.allowedActions.includes('editResult') ? editResult : submitResult;
    await saveResult({ id: match.id, body: { sets } }).unwrap();
    triggerSuccess();
    showSuccessToast(t('enter.sent', { name: opponentName }));
  };
}
