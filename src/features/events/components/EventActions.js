import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { api, useSaveEventMutation, useUnsaveEventMutation } from '../../../api';
import { Button, Row, showSuccessToast, useHaptics } from '../../../components';
import { useSubmit } from '../../../hooks';
import { useRequestNotificationPermission } from '../../notifications';
import { isEventOpen } from '../eventDates';
import { isHttpsUrl, openExternalUrl } from '../externalLinks';

export function EventActions({ event }) {
  const { t } = useTranslation('events');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { triggerSuccess } = useHaptics();
  const requestNotificationPermission = useRequestNotificationPermission();
  const [saveEvent] = useSaveEventMutation();
  const [unsaveEvent] = useUnsaveEventMutation();
  const { id, isSaved, signupUrl } = event;
  const canSignUp = signupUrl !== null && isEventOpen(event);
  const savedLabel = t(isEventOpen(event) ? 'detail.saved' : 'detail.unsave');

  const { submit: toggleSave, isPending } = useSubmit(async () => {
    const updatedEvent = await (isSaved ? unsaveEvent({ id }) : saveEvent({ id })).unwrap();
    // Without this the button shows its previous state until the refetch ends.
    dispatch(api.util.updateQueryData('getEvent', { id }, () => updatedEvent));
    if (updatedEvent.isSaved) {
      triggerSuccess();
      showSuccessToast(t('detail.savedToast'));
      requestNotificationPermission();
    }
  });

  function openSignup() {
    if (isHttpsUrl(signupUrl)) {
      navigation.navigate('EventSignup', { eventId: id });
    } else {
      openExternalUrl(signupUrl);
    }
  }

  return (
    <Row>
      <Button
        label={isSaved ? savedLabel : t('detail.save')}
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        variant={canSignUp || isSaved ? 'secondary' : 'primary'}
        isFlexible={!canSignUp}
        isPending={isPending}
        onPress={toggleSave}
      />
      {canSignUp && (
        <Button
          label={t('detail.signUp')}
          trailingIcon="open-in-new"
          isFlexible
          onPress={openSignup}
        />
      )}
    </Row>
  );
}
