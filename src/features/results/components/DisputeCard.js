import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, Column, Row, Text } from '../../../components';
import { useSubmit } from '../../../hooks';
import { createStyles } from '../../../theme';
import { formatScore } from '../score';
import { useMatchSides } from '../useMatchSides';
import { useSendScore } from '../useSendScore';
import { EnterResultButton } from './EnterResultButton';
import { NotPlayedButton } from './NotPlayedButton';
import { ScoreLine } from './ScoreLine';
import { StatusCard } from './StatusCard';

/** The score according to `author`. Null `sets` says that the match was not played. */
function ScoreClaim({ match, author, sets }) {
  const { t } = useTranslation('results');
  const styles = useStyles();
  const { viewerId, opponentName: name, convertSides } = useMatchSides(match);
  const sendScore = useSendScore(match);
  const { submit: resubmitScore, isPending } = useSubmit(() => sendScore(sets));
  const isOwnClaim = author.id === viewerId;
  const viewerSets = sets && convertSides(sets);
  const lastSet = viewerSets?.at(-1);

  return (
    <View style={styles.claim}>
      <Row gap="xs">
        <Avatar player={author} size={28} />
        <Text variant="captionStrong" numberOfLines={2} isFlexible>
          {t(isOwnClaim ? 'disputed.myClaim' : 'disputed.opponentClaim', { name })}
        </Text>
      </Row>
      <Column gap="none" style={styles.score}>
        {sets ? (
          <>
            <ScoreLine sets={viewerSets} variant="title" />
            <Text variant="caption" color="textMuted">
              {t(lastSet.a > lastSet.b ? 'disputed.iWon' : 'disputed.opponentWon', { name })}
            </Text>
          </>
        ) : (
          <Text variant="rowTitle">{t('disputed.notPlayedClaim')}</Text>
        )}
      </Column>
      {sets && match.allowedActions.includes('submitResult') && (
        <Button
          label={t(isOwnClaim ? 'disputed.sendMine' : 'disputed.acceptTheirs')}
          accessibilityHint={formatScore(viewerSets)}
          variant={isOwnClaim ? 'inverse' : 'primary'}
          size="medium"
          isPending={isPending}
          onPress={resubmitScore}
        />
      )}
      {!sets && <NotPlayedButton match={match} label={t('disputed.agree')} variant="primary" />}
    </View>
  );
}

/** A dispute as its two players see it: both scores side by side, each one tap from resubmission. */
export function DisputeCard({ match }) {
  const { t } = useTranslation('results');
  const { viewerId, players, opponentName: name } = useMatchSides(match);

  return (
    <StatusCard
      icon="scale-balance"
      tone="warning"
      title={t(match.disputedBy === viewerId ? 'disputed.byMe' : 'disputed.byOpponent', { name })}
      message={t(match.requiresOperator ? 'disputed.withOperator' : 'disputed.advice', { name })}
    >
      {match.disputeReason !== null && (
        <Text>{t('disputed.reason', { reason: match.disputeReason })}</Text>
      )}
      <Row align="stretch">
        {[players.a, players.b].map((author) => (
          <ScoreClaim
            key={author.id}
            match={match}
            author={author}
            sets={author.id === match.disputedBy ? match.correctedSets : match.sets}
          />
        ))}
      </Row>
      {match.allowedActions.includes('submitResult') && (
        <EnterResultButton match={match} label={t('disputed.enterOther')} variant="secondary" />
      )}
    </StatusCard>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  claim: {
    flex: 1,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.surfaceVariant,
  },
  score: { flexGrow: 1 },
}));
