import { useTranslation } from 'react-i18next';
import { useGetClubQuery, useUpdateClubMutation } from '../../../api';
import { showSuccessToast } from '../../../components';
import { useSubmit } from '../../../hooks';
import { PendingScreen } from '../components/PendingScreen';
import { PinPicker } from '../components/PinPicker';

export function ClubLocationScreen({ route, navigation }) {
  const { t } = useTranslation('events');
  const { clubId } = route.params;
  const clubQuery = useGetClubQuery({ id: clubId });
  const [updateClub] = useUpdateClubMutation();

  const { submit, isPending } = useSubmit(async (point) => {
    await updateClub({ id: clubId, body: point }).unwrap();
    showSuccessToast(t('clubLocation.saved'));
    navigation.goBack();
  });

  if (!clubQuery.data) {
    return <PendingScreen title={t('clubLocation.title')} query={clubQuery} />;
  }
  return (
    <PinPicker
      title={t('clubLocation.title')}
      hint={t('clubLocation.hint')}
      initialPoint={clubQuery.data}
      confirmLabel={t('clubLocation.save')}
      isPending={isPending}
      onConfirm={submit}
    />
  );
}
