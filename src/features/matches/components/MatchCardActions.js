import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Divider, Row } from '../../../components';
import { AnswerButtons } from './AnswerButtons';
import { ClashWarning } from './ClashWarning';
import { MatchActionButton } from './MatchActionButton';
import { ProposalPanel } from './ProposalPanel';
import { RematchButton } from './RematchButton';

/** The next step on a match. Match detail has the other actions. */
export function MatchCardActions({ match }) {
  const { t } = useTranslation('matches');
  const navigation = useNavigation();
  const isAllowed = (action) => match.allowedActions.includes(action);
  const openScreen = (routeName) => navigation.navigate(routeName, { matchId: match.id });

  if (match.proposal) {
    return (
      <>
        <Divider />
        <ProposalPanel match={match} />
      </>
    );
  }
  if (isAllowed('accept')) {
    // An open match reveals its place only once it is accepted.
    const handleAccept = match.isOpen ? () => openScreen('MatchDetail') : undefined;
    return (
      <>
        {match.clash && <ClashWarning clash={match.clash} />}
        <AnswerButtons match={match} size="medium" onAccept={handleAccept} />
      </>
    );
  }
  if (match.state === 'invited' && isAllowed('cancel')) {
    const buttonProps = { variant: 'secondary', size: 'medium' };
    return (
      <Row>
        <MatchActionButton match={match} action="cancelInvitation" isFlexible {...buttonProps} />
        {match.inviteUrl !== null && (
          <Button
            label={t('actions.showInvite')}
            onPress={() => openScreen('InviteLink')}
            {...buttonProps}
          />
        )}
      </Row>
    );
  }
  if (match.state === 'disputed') {
    const label = t('actions.reviewDispute');
    return <Button label={label} size="medium" onPress={() => openScreen('MatchDetail')} />;
  }
  if (isAllowed('validate')) {
    const label = t('actions.validateResult');
    return <Button label={label} size="medium" onPress={() => openScreen('ValidateResult')} />;
  }
  if (isAllowed('submitResult')) {
    const label = t('actions.enterResult');
    return <Button label={label} size="medium" onPress={() => openScreen('EnterResult')} />;
  }
  return <RematchButton match={match} size="medium" />;
}
