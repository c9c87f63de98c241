import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, Column, Row, Text, Touchable } from '../../../components';
import { formatDate, joinDetails } from '../../../utils';
import { useTimeLeft } from '../useTimeLeft';
import { Scoreboard } from './Scoreboard';
import { ValidationButtons } from './ValidationButtons';

export function ResultToValidateCard({ match }) {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const timeLeft = useTimeLeft(match.autoValidatesAt);

  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('ValidateResult', { matchId: match.id })}>
        <Column gap="sm">
          <Row>
            <Text variant="caption" color="textMuted" numberOfLines={1} isFlexible>
              {joinDetails(formatDate(match.scheduledAt), match.place)}
            </Text>
            <Text variant="captionStrong" color="accent">
              {t('validate.timeLeft', { timeLeft })}
            </Text>
          </Row>
          <Scoreboard match={match} />
        </Column>
      </Touchable>
      <ValidationButtons match={match} />
    </Card>
  );
}
