import { useTranslation } from 'react-i18next';
import { useGetClubQuery, useGetEventQuery, useUpdateEventMutation } from '../../../api';
import { showSuccessToast } from '../../../components';
import { EventForm } from '../components/EventForm';
import { PendingScreen } from '../components/PendingScreen';
import { buildEditValues } from '../eventForm';

export function EditEventScreen({ route, navigation }) {
  const { t } = useTranslation('events');
  const { clubId, eventId } = route.params;
  const clubQuery = useGetClubQuery({ id: clubId });
  const eventQuery = useGetEventQuery({ id: eventId });
  const [updateEvent] = useUpdateEventMutation();
  const club = clubQuery.data;
  const event = eventQuery.data;
  const title = t('form.editTitle');

  function closeForm() {
    showSuccessToast(t('form.updated'));
    navigation.goBack();
  }

  if (!club || !event) {
    return <PendingScreen title={title} query={club ? eventQuery : clubQuery} />;
  }
  return (
    <EventForm
      title={title}
      club={club}
      defaultValues={buildEditValues(event)}
      notice={event.saveCount > 0 && t('form.saversNotice', { count: event.saveCount })}
      submitLabel={t('form.update')}
      onSave={(body) => updateEvent({ id: eventId, body }).unwrap()}
      onSaved={closeForm}
    />
  );
}
