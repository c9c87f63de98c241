import { useTranslation } from 'react-i18next';
import { useReportNotPlayedMutation } from '../../../api';
import { Button, showInfoToast, useConfirmation } from '../../../components';
import { useSubmit } from '../../../hooks';
import { useMatchSides } from '../useMatchSides';

/** "We didn't play or finish". Renders nothing when the match does not allow it. */
export function NotPlayedButton({ match, onReported, ...buttonProps }) {
  const { t } = useTranslation('results');
  const { opponentName: name } = useMatchSides(match);
  const requestConfirmation = useConfirmation();
  const [reportNotPlayed] = useReportNotPlayedMutation();

  const { submit: sendReport, isPending } = useSubmit(async () => {
    const { state } = await reportNotPlayed({ id: match.id }).unwrap();
    showInfoToast(t(state === 'cancelled' ? 'notPlayed.cancelled' : 'notPlayed.sent', { name }));
    onReported?.();
  });

  async function handlePress() {
    const isAgreement = match.notPlayedBy !== null;
    const isConfirmed = await requestConfirmation({
      title: t('notPlayed.question'),
      message: t(isAgreement ? 'notPlayed.agreeMessage' : 'notPlayed.reportMessage', { name }),
      confirmLabel: t(isAgreement ? 'notPlayed.agree' : 'notPlayed.report'),
      cancelLabel: t('notPlayed.dismiss'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendReport();
    }
  }

  if (!match.allowedActions.includes('reportNotPlayed')) {
    return null;
  }
  return (
    <Button
      label={t('notPlayed.action')}
      variant="text"
      size="medium"
      isPending={isPending}
      onPress={handlePress}
      {...buttonProps}
    />
  );
}
