import { useTranslation } from 'react-i18next';

import { useListCourtsQuery } from '../../../api';
import { QueryState, Screen, Skeleton } from '../../../components';
import { CourtEditor } from '../components/CourtEditor';

/** Edits the court `route.params.courtId`, or adds a court when there is none. */
export function EditCourtScreen({ route }) {
  const { t } = useTranslation('courts');
  const { clubId, courtId } = route.params;
  const courtsQuery = useListCourtsQuery({ id: clubId });
  const courts = courtsQuery.data?.items;
  const title = t(courtId ? 'form.editTitle' : 'form.addTitle');

  if (!courts) {
    return (
      <Screen title={title}>
        <QueryState
          query={courtsQuery}
          skeleton={<Skeleton shape="cards" count={5} height={64} />}
        />
      </Screen>
    );
  }
  const court = courts.find(({ id }) => id === courtId);
  return <CourtEditor title={title} clubId={clubId} court={court} courts={courts} />;
}
