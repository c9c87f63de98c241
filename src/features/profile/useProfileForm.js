import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { api, useUpdateProfileMutation } from '../../api';
import { useConfirmation, useHaptics } from '../../components';
import { useCurrentUser } from '../../hooks';
import { getDeviceTimeZone } from '../../utils';
import { buildFormValues, buildProfileBody, profileSchema } from './profileForm';

/** The form state and the writes that Profile setup and Edit profile share. */
export function useProfileForm() {
  const { t } = useTranslation('profile');
  const user = useCurrentUser();
  const haptics = useHaptics();
  const requestConfirmation = useConfirmation();
  const [listCities] = api.endpoints.listCities.useLazyQuery();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useForm({
    defaultValues: buildFormValues(user),
    resolver: yupResolver(profileSchema),
    mode: 'onChange',
  });

  /** Resolves to false when the typed city is unknown and the player prefers to change it. */
  async function confirmCity() {
    const { text, city } = form.getValues('location');
    const query = text.trim();
    if (city || query === user.city) {
      return true;
    }
    const { items } = await listCities({ query, timeZone: getDeviceTimeZone() }).unwrap();
    return (
      items.some((suggestion) => suggestion.isExactMatch) ||
      requestConfirmation({
        title: t('city.unknownTitle', { city: query }),
        message: t('city.unknownConsequence'),
        confirmLabel: t('city.keepUnknown'),
        cancelLabel: t('city.chooseAnother'),
      })
    );
  }

  async function saveProfile(values) {
    await updateProfile({ body: buildProfileBody(values) }).unwrap();
    haptics.triggerSuccess();
  }

  return { form, confirmCity, saveProfile };
}
