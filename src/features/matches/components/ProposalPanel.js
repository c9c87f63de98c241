import { useTranslation } from 'react-i18next';

import { Column, IconTile, Row, Text } from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { formatDateTime, getFirstName } from '../../../utils';
import { formatPlace, getOtherPlayer } from '../matchDisplay';
import { ClashWarning } from './ClashWarning';
import { MatchActionButton } from './MatchActionButton';

/** The pending proposal of a match, with the user's answers to it. */
export function ProposalPanel({ match }) {
  const { t } = useTranslation('matches');
  const user = useCurrentUser();
  const { proposal, clash } = match;
  const isReceived = match.allowedActions.includes('acceptProposal');
  const name = getFirstName(getOtherPlayer(match, user.id));
  const buttonProps = { match, size: 'medium', isFlexible: true };

  return (
    <Column>
      <Row gap="md" accessible>
        <IconTile icon="calendar-edit" tone="warning" />
        <Column gap="none" isFlexible>
          <Text variant="caption" color="textMuted">
            {t(isReceived ? 'proposal.received' : 'proposal.sent', { name })}
          </Text>
          <Text variant="rowTitle">{formatDateTime(proposal.scheduledAt)}</Text>
          <Text variant="caption">{formatPlace(proposal.place)}</Text>
        </Column>
      </Row>
      {isReceived && clash && <ClashWarning clash={clash} />}
      {isReceived ? (
        <Row>
          <MatchActionButton action="declineProposal" variant="secondary" {...buttonProps} />
          <MatchActionButton action="acceptProposal" {...buttonProps} />
        </Row>
      ) : (
        <Row>
          <MatchActionButton action="withdrawProposal" variant="secondary" {...buttonProps} />
        </Row>
      )}
    </Column>
  );
}
