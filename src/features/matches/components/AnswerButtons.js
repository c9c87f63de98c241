import { useTranslation } from 'react-i18next';

import { Row } from '../../../components';
import { isInPast } from '../matchDisplay';
import { MatchActionButton } from './MatchActionButton';

/** Decline and Accept, for an invitation or an open match that the user may accept. */
export function AnswerButtons({ match, size, onAccept }) {
  const { t } = useTranslation('matches');
  const buttonProps = { match, size, isFlexible: true };

  function getAcceptLabel() {
    if (isInPast(match.scheduledAt)) {
      return t('actions.accept.playedLabel');
    }
    return t(match.proposal ? 'actions.accept.originalLabel' : 'actions.accept.label');
  }

  return (
    <Row>
      {match.allowedActions.includes('decline') && (
        <MatchActionButton action="decline" variant="secondary" {...buttonProps} />
      )}
      <MatchActionButton
        action="accept"
        label={getAcceptLabel()}
        onSuccess={onAccept}
        variant={match.proposal ? 'secondary' : 'primary'}
        {...buttonProps}
      />
    </Row>
  );
}
