import { useTranslation } from 'react-i18next';
import { useReportNotPlayedMutation } from '../../../api';
import { Button, showInfoToast, useConfirmedSubmit } from '../../../components';
import { useMatchSides } from '../useMatchSides';

/** "We didn't play or finish". Renders nothing when the match does not allow it. */
export function NotPlayedButton({ match, onReported, ...buttonProps }) {
  const { t } = useTranslation('results');
  const { opponentName: name } = useMatchSides(match);
  const [reportNotPlayed] = useReportNotPlayedMutation();

  function buildConfirmation() {
    const isAgreement = match.notPlayedBy !== null;
    return {
      title: t('notPlayed.question'),
      message: t(isAgreement ? 'notPlayed.agreeMessage' : 'notPlayed.reportMessage', { name }),
      confirmLabel: t(isAgreement ? 'notPlayed.agree' : 'notPlayed.report'),
      cancelLabel: t('notPlayed.dismiss'),
      isDestructive: true,
    };
  }

  const { submit, isPending } = useConfirmedSubmit(buildConfirmation, async () => {
    const { state } = await reportNotPlayed({ id: match.id }).unwrap();
    showInfoToast(t(state === 'cancelled' ? 'notPlayed.cancelled' : 'notPlayed.sent', { name }));
    onReported?.();
  });

  if (!match.allowedActions.includes('reportNotPlayed')) {
    return null;
  }
  return (
    <Button
      label={t('notPlayed.action')}
      variant="text"
      size="medium"
      isPending={isPending}
      onPress={submit}
      {...buttonProps}
    />
  );
}
