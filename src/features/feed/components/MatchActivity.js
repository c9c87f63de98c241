import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Icon, Row, Tag, Text } from '../../../components';
import { formatDate, formatDayAndTime } from '../../../utils';
import { Scoreboard } from '../../results';

export function MatchActivity({ item: { kind, match } }) {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const { id, scheduledAt, commentCount } = match;
  const isResult = kind === 'result';

  return (
    <Card onPress={() => navigation.push('MatchDetail', { matchId: id })}>
      <Row justify="space-between" isWrapping>
        {isResult ? (
          <Tag label={t('result')} icon="check-decagram" />
        ) : (
          <Tag label={t('upcoming')} icon="calendar-clock" tone="accent" />
        )}
        <Text variant="caption" color="textMuted">
          {isResult ? formatDate(scheduledAt) : formatDayAndTime(scheduledAt)}
        </Text>
      </Row>
      <Scoreboard match={match} />
      <Divider />
      <Row>
        <Icon name="comment-outline" size={18} color="textMuted" />
        <Text variant="control" color="textMuted" isFlexible>
          {commentCount > 0 ? t('comments:count', { count: commentCount }) : t('comments:add')}
        </Text>
        <Icon name="chevron-right" color="textMuted" />
      </Row>
    </Card>
  );
}
