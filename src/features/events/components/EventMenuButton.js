import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCancelEventMutation } from '../../../api';
import { IconButton, OptionSheet, showSuccessToast, useConfirmedSubmit } from '../../../components';
import { useDisclosure } from '../../../utils';
import { isEventOpen } from '../eventDates';

function listActionNames({ event, canManage }) {
  if (!canManage) {
    return ['report'];
  }
  return isEventOpen(event) ? ['edit', 'duplicate', 'cancel'] : ['duplicate'];
}

export function EventMenuButton({ event, canManage, variant }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const [cancelEvent] = useCancelEventMutation();
  const { id: eventId, clubId, title } = event;

  function buildConfirmation() {
    return {
      title: t('cancel.title', { title }),
      message: t('cancel.message', { count: event.saveCount }),
      confirmLabel: t('cancel.confirm'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    };
  }

  const { submit: confirmCancellation, isPending } = useConfirmedSubmit(
    buildConfirmation,
    async () => {
      await cancelEvent({ id: eventId }).unwrap();
      showSuccessToast(t('cancel.done'));
    },
  );

  const actions = {
    edit: { icon: 'pencil', onSelect: () => navigation.push('EditEvent', { clubId, eventId }) },
    duplicate: {
      icon: 'content-copy',
      onSelect: () => navigation.push('PostEvent', { clubId, sourceEventId: eventId }),
    },
    cancel: { icon: 'calendar-remove', tone: 'error', onSelect: confirmCancellation },
    report: {
      icon: 'flag',
      tone: 'error',
      onSelect: () => navigation.navigate('Report', { subjectType: 'event', subjectId: eventId }),
    },
  };
  const options = listActionNames({ event, canManage }).map((name) => ({
    value: name,
    label: t(`menu.${name}`),
    icon: actions[name].icon,
    tone: actions[name].tone,
  }));

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('menu.open', { title })}
        variant={variant}
        isPending={isPending}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={title}
        options={options}
        onSelect={(name) => actions[name].onSelect()}
      />
    </>
  );
}
