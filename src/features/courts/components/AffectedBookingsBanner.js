import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';

export function AffectedBookingsBanner({ count }) {
  const { t } = useTranslation('courts');
  if (!count) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={t('preview.affectedTitle', { count })}
      message={t('preview.affectedMessage', { count })}
    />
  );
}
