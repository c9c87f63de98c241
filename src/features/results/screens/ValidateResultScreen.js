import { useTranslation } from 'react-i18next';
import { Card, OfflineBanner, Screen } from '../../../components';
import { MatchCaption } from '../components/MatchCaption';
import { OutcomeCover } from '../components/OutcomeCover';
import { PendingResultCard } from '../components/PendingResultCard';
import { ResultActionScreen } from '../components/ResultActionScreen';
import { Scoreboard } from '../components/Scoreboard';
import { ValidationButtons } from '../components/ValidationButtons';

export function ValidateResultScreen({ route }) {
  const { t } = useTranslation('results');
  const title = t('validate.title');

  return (
    <ResultActionScreen matchId={route.params.matchId} title={title} actions={['validate']}>
      {(match, matchQuery) => (
        <Screen
          title={title}
          onRefresh={matchQuery.refetch}
          footer={<ValidationButtons match={match} size="large" />}
        >
          <OfflineBanner query={matchQuery} />
          <MatchCaption match={match} />
          <OutcomeCover match={match} caption={t('validate.question')} />
          <Card>
            <Scoreboard match={match} />
          </Card>
          <PendingResultCard match={match} />
        </Screen>
      )}
    </ResultActionScreen>
  );
}
