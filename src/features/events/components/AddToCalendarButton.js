import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useCreateEventCalendarLinkMutation } from '../../../api';
import { IconButton, TextLink } from '../../../components';
import { useSubmit } from '../../../hooks';
import { openExternalUrl } from '../externalLinks';

// In a narrower window, or with larger text, the label leaves no room for the date beside it.
const MIN_WINDOW_WIDTH_FOR_LABEL = 375;

export function AddToCalendarButton({ eventId }) {
  const { t } = useTranslation('events');
  const { width, fontScale } = useWindowDimensions();
  const [createCalendarLink] = useCreateEventCalendarLinkMutation();
  const label = t('detail.addToCalendar');

  const { submit, isPending } = useSubmit(async () => {
    const { url } = await createCalendarLink({ id: eventId }).unwrap();
    await openExternalUrl(url);
  });

  return width / fontScale >= MIN_WINDOW_WIDTH_FOR_LABEL ? (
    <TextLink label={label} color={isPending ? 'textMuted' : 'accent'} onPress={submit} />
  ) : (
    <IconButton icon="calendar-plus" label={label} isPending={isPending} onPress={submit} />
  );
}
