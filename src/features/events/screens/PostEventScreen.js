import { useTranslation } from 'react-i18next';
import { useCreateEventMutation, useGetClubQuery, useGetEventQuery } from '../../../api';
import { showSuccessToast } from '../../../components';
import { useIdempotencyKey } from '../../../hooks';
import { EventForm } from '../components/EventForm';
import { PendingScreen } from '../components/PendingScreen';
import { buildDuplicateValues, buildNewValues } from '../eventForm';

/** With `sourceEventId`, the form starts as a copy of that event. */
export function PostEventScreen({ route, navigation }) {
  const { t } = useTranslation('events');
  const { clubId, sourceEventId } = route.params;
  const clubQuery = useGetClubQuery({ id: clubId });
  const sourceQuery = useGetEventQuery({ id: sourceEventId }, { skip: !sourceEventId });
  const [createEvent] = useCreateEventMutation();
  const getIdempotencyKey = useIdempotencyKey();
  const club = clubQuery.data;
  const title = t('form.postTitle');

  function postEvent(body) {
    return createEvent({ id: clubId, body, 'Idempotency-Key': getIdempotencyKey(body) }).unwrap();
  }

  function openPostedEvent(event) {
    showSuccessToast(t('form.posted'));
    navigation.replace('EventDetail', { eventId: event.id });
  }

  if (!club || (sourceEventId && !sourceQuery.data)) {
    return <PendingScreen title={title} query={club ? sourceQuery : clubQuery} />;
  }
  return (
    <EventForm
      title={title}
      club={club}
      defaultValues={sourceEventId ? buildDuplicateValues(sourceQuery.data) : buildNewValues(club)}
      submitLabel={t('form.post')}
      onSave={postEvent}
      onSaved={openPostedEvent}
    />
  );
}
