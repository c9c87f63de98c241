import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDecideJoinRequestMutation } from '../../../api';
import {
  Button,
  ListGroup,
  ListRow,
  PlayerRow,
  Row,
  showSuccessToast,
  useHaptics,
} from '../../../components';
import { useSubmit } from '../../../hooks';
import { createStyles } from '../../../theme';
import { formatElapsedTime, joinDetails } from '../../../utils';
import { formatLevelAndCity, formatMemberNumber } from '../memberText';

/** `chosenId` is undefined until the admin chooses, and null when they choose no invitation. */
function getSelectedInvitationId(invitations, chosenId) {
  if (chosenId === undefined && invitations.length === 1) {
    return invitations[0].id;
  }
  // Another approval may have settled the chosen invitation since it was chosen.
  return invitations.some(({ id }) => id === chosenId) ? chosenId : null;
}

export function JoinRequestCard({ clubId, joinRequest }) {
  const { id: requestId, player, city, createdAt, matchingInvitations } = joinRequest;
  const styles = useStyles();
  const { t } = useTranslation('members');
  const { triggerSuccess } = useHaptics();
  const [decideJoinRequest, { originalArgs }] = useDecideJoinRequestMutation();
  const [chosenInvitationId, setChosenInvitationId] = useState();
  const invitationId = getSelectedInvitationId(matchingInvitations, chosenInvitationId);

  const { submit: submitDecision, isPending } = useSubmit(async (decision) => {
    await decideJoinRequest({ id: clubId, requestId, body: { decision, invitationId } }).unwrap();
    triggerSuccess();
    showSuccessToast(t(`requests.${decision}.done`, { name: player.displayName }));
  });

  function renderDecisionButton(decision, variant) {
    return (
      <Button
        label={t(`requests.${decision}.action`)}
        aria-label={t(`requests.${decision}.label`, { name: player.displayName })}
        variant={variant}
        size="medium"
        isFlexible
        isPending={isPending && originalArgs?.body.decision === decision}
        onPress={() => submitDecision(decision)}
      />
    );
  }

  return (
    <ListGroup>
      <PlayerRow
        player={player}
        subtitle={joinDetails(
          formatLevelAndCity({ ...player, city }),
          formatElapsedTime(createdAt),
        )}
      />
      {matchingInvitations.map(({ id, listedName, memberNumber }) => (
        <ListRow
          key={id}
          icon="email-check-outline"
          title={listedName}
          subtitle={joinDetails(t('requests.matchingInvitation'), formatMemberNumber(memberNumber))}
          role="checkbox"
          isSelected={id === invitationId}
          onPress={() => setChosenInvitationId(id === invitationId ? null : id)}
        />
      ))}
      <Row style={styles.actions}>
        {renderDecisionButton('reject', 'secondary')}
        {renderDecisionButton('approve', 'primary')}
      </Row>
    </ListGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({ actions: { paddingVertical: spacing.md } }));
