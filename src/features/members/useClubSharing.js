import { useTranslation } from 'react-i18next';

import { useGetClubDashboardQuery } from '../../api';
import { useServices } from '../../services';
import { formatInviteCode, formatShortDate } from '../../utils';

/** Opens the share sheet for a club's links and files. `isReady` is false until the club is known. */
export function useClubSharing(clubId) {
  const { t } = useTranslation('members');
  const { share } = useServices();
  const dashboard = useGetClubDashboardQuery({ id: clubId }).currentData;

  function shareLink(messageKey, { code, ...values }) {
    const clubName = dashboard.name;
    return share.shareMessage({
      title: t('share.title', { clubName }),
      message: t(messageKey, { ...values, clubName, code: formatInviteCode(code) }),
    });
  }

  return {
    isReady: Boolean(dashboard),
    shareClubLink: () =>
      shareLink('share.clubLink', { url: dashboard.joinUrl, code: dashboard.joinCode }),
    shareInvitation: ({ listedName, inviteUrl, code, expiresAt }) =>
      shareLink('share.invitation', {
        name: listedName,
        url: inviteUrl,
        code,
        date: formatShortDate(expiresAt, { isInline: true }),
      }),
    shareCsvFile: (csvFile) => share.shareTextFile({ ...csvFile, mimeType: 'text/csv' }),
  };
}
