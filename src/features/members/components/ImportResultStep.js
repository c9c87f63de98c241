import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, Button, EmptyState, Screen, SectionHeader, StatStrip } from '../../../components';
import { useSubmit } from '../../../hooks';
import { formatNumber } from '../../../utils';
import { useClubSharing } from '../useClubSharing';

export function ImportResultStep({ clubId, result }) {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const sharing = useClubSharing(clubId);
  const linkSharing = useSubmit(sharing.shareClubLink);
  const fileSharing = useSubmit(() => sharing.shareCsvFile(result.listWithLinks));
  const { addedCount, invitedCount, skippedCount } = result;

  function openMembers() {
    navigation.replace('Members', { clubId, segment: invitedCount > 0 ? 'invited' : 'members' });
  }

  return (
    <Screen
      title={t('result.title')}
      footer={<Button label={t('result.seeMembers')} variant="secondary" onPress={openMembers} />}
    >
      <Banner tone="success" title={t('result.summary', { count: addedCount + invitedCount })} />
      <StatStrip
        items={[
          { label: t('result.added'), value: formatNumber(addedCount) },
          { label: t('result.invited'), value: formatNumber(invitedCount) },
          { label: t('import.skipped'), value: formatNumber(skippedCount) },
        ]}
      />
      <SectionHeader title={t('result.nextStep')} />
      <EmptyState
        isCompact
        icon="forum-outline"
        title={t('result.clubLinkTitle')}
        message={t('result.clubLinkMessage')}
        action={{
          label: t('result.shareClubLink'),
          icon: 'share-variant',
          variant: 'primary',
          isDisabled: !sharing.isReady,
          onPress: linkSharing.submit,
        }}
      />
      <EmptyState
        isCompact
        icon="email-multiple-outline"
        title={t('result.listTitle')}
        message={t('result.listMessage')}
        action={{
          label: t('result.shareList'),
          icon: 'tray-arrow-up',
          onPress: fileSharing.submit,
        }}
      />
    </Screen>
  );
}
