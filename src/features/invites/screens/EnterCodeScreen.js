import { useTranslation } from 'react-i18next';

import { CourtCover, Screen, Text } from '../../../components';
import { InviteCodeForm } from '../components/InviteCodeForm';

const ROUTE_BY_KIND = { match: 'MatchInvite', club: 'ClubInvite' };

export function EnterCodeScreen({ navigation }) {
  const { t } = useTranslation('invites');
  const openInvite = ({ kind, code }) => navigation.replace(ROUTE_BY_KIND[kind], { code });

  return (
    <Screen title={t('entry.title')}>
      <CourtCover surface="hard">
        <Text variant="headline" color="onCover">
          {t('entry.heading')}
        </Text>
        <Text color="onCover">{t('entry.introduction')}</Text>
      </CourtCover>
      <InviteCodeForm autoFocus onResolve={openInvite} />
    </Screen>
  );
}
