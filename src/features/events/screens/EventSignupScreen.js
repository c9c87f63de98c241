import { useTranslation } from 'react-i18next';
import { useGetEventQuery } from '../../../api';
import { EmptyState, Screen } from '../../../components';
import { PendingScreen } from '../components/PendingScreen';
import { SignupBrowser } from '../components/SignupBrowser';

/** The URL comes from the event, so that a deep link cannot open an arbitrary page in the app. */
export function EventSignupScreen({ route }) {
  const { t } = useTranslation('events');
  const eventQuery = useGetEventQuery({ id: route.params.eventId });
  const event = eventQuery.currentData;

  if (!event) {
    return <PendingScreen title={t('detail.signUp')} query={eventQuery} />;
  }
  if (!event.signupUrl) {
    return (
      <Screen title={t('detail.signUp')}>
        <EmptyState
          title={t('browser.missingTitle')}
          message={t('browser.missingMessage', { clubName: event.clubName })}
        />
      </Screen>
    );
  }
  return <SignupBrowser key={event.signupUrl} url={event.signupUrl} />;
}
