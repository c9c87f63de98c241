import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, CourtCover, OfflineBanner, Screen, Text } from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { MatchCaption } from '../components/MatchCaption';
import { PendingResultCard } from '../components/PendingResultCard';
import { ResultActionScreen } from '../components/ResultActionScreen';
import { Scoreboard } from '../components/Scoreboard';
import { ValidationButtons } from '../components/ValidationButtons';

export function ValidateResultScreen({ route }) {
  const { t } = useTranslation('results');
  const user = useCurrentUser();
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
          <CourtCover surface={match.surface} layout="card" hasBall style={styles.cover}>
            <Text variant="display" color="onCover">
              {t(match.winnerId === user.id ? 'validate.won' : 'validate.lost')}
            </Text>
            <Text variant="bodyStrong" color="onCover">
              {t('validate.question')}
            </Text>
          </CourtCover>
          <Card>
            <Scoreboard match={match} />
          </Card>
          <PendingResultCard match={match} />
        </Screen>
      )}
    </ResultActionScreen>
  );
}

const styles = StyleSheet.create({ cover: { minHeight: 150 } });
