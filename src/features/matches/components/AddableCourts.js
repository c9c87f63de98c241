import { useTranslation } from 'react-i18next';

import { useAddMatchCourtMutation, useListAddableCourtsQuery } from '../../../api';
import {
  ListGroup,
  ListRow,
  showSuccessToast,
  useConfirmedSubmit,
  useHaptics,
} from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { formatDate, joinDetails } from '../../../utils';
import { formatCourtSlot, isInPast } from '../matchDisplay';
import { buildCourtFields, getCourtKey } from '../schedule/matchDraft';

/** Offers the creator a court for a match that has none. Renders nothing when none is available. */
export function AddableCourts({ match }) {
  const isCreator = match.creatorId === useCurrentUser().id;
  const needsCourt = isCreator && match.bookingId === null && !isInPast(match.scheduledAt);
  const { currentData } = useListAddableCourtsQuery({ id: match.id }, { skip: !needsCourt });
  if (!currentData?.items.length) {
    return null;
  }
  return (
    <ListGroup>
      {currentData.items.map((court) => (
        <AddableCourtRow key={getCourtKey(court)} matchId={match.id} court={court} />
      ))}
    </ListGroup>
  );
}

function AddableCourtRow({ matchId, court }) {
  const { t } = useTranslation('matches');
  const { triggerSuccess } = useHaptics();
  const [addMatchCourt] = useAddMatchCourtMutation();
  const textKey = court.bookingId ? 'addCourt.ownBooking' : 'addCourt.freeSlot';

  function buildConfirmation() {
    const date = formatDate(court.start, { timeZone: court.timeZone });
    return {
      title: t(`${textKey}.confirmTitle`),
      message: `${joinDetails(court.clubName, date)}\n${formatCourtSlot(court)}`,
      confirmLabel: t(`${textKey}.confirmLabel`),
      cancelLabel: t('actions.goBack'),
    };
  }

  const { submit, isPending } = useConfirmedSubmit(buildConfirmation, async () => {
    await addMatchCourt({ id: matchId, body: buildCourtFields(court) }).unwrap();
    triggerSuccess();
    showSuccessToast(t('addCourt.success'));
  });

  return (
    <ListRow
      icon="calendar-check"
      title={t(`${textKey}.label`)}
      subtitle={joinDetails(court.clubName, court.courtName)}
      isDisabled={isPending}
      onPress={submit}
    />
  );
}
