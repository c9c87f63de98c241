import { useTranslation } from 'react-i18next';

import { PlayerRow } from '../../../components';

export function MemberRow({ member, ...rowProps }) {
  const { t } = useTranslation('courts');
  const { memberNumber, city } = member;
  const subtitle = memberNumber ? t('bookFor.memberNumber', { number: memberNumber }) : city;
  return <PlayerRow player={member} subtitle={subtitle} {...rowProps} />;
}
