import { useTranslation } from 'react-i18next';

import { useRemoveMemberMutation } from '../../../api';
import { ConfirmedButton, showSuccessToast } from '../../../components';
import { useCurrentUser, useOpenTab } from '../../../hooks';

export function LeaveClubButton({ club }) {
  const { t } = useTranslation('clubs');
  const user = useCurrentUser();
  const openTab = useOpenTab();
  const [removeMember] = useRemoveMemberMutation();

  async function leaveClub() {
    await removeMember({ id: club.id, userId: user.id }).unwrap();
    showSuccessToast(t('leave.done', { clubName: club.name }));
    openTab('Clubs');
  }

  return (
    <ConfirmedButton
      label={t('leave.action')}
      variant="dangerText"
      confirmation={{
        title: t('leave.title', { clubName: club.name }),
        message: t('leave.message'),
      }}
      onConfirm={leaveClub}
    />
  );
}
