import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Column, OfflineBanner, Screen, Text, useDiscardGuard } from '../../../components';
import { useSubmit } from '../../../hooks';
import { MatchCaption } from '../components/MatchCaption';
import { NotPlayedButton } from '../components/NotPlayedButton';
import { ResultActionScreen } from '../components/ResultActionScreen';
import { ScoreEditor } from '../components/ScoreEditor';
import { ScoreKeypad } from '../components/ScoreKeypad';
import { StatusCard } from '../components/StatusCard';
import { convertDraftToSets, createDraft, isDraftSubmittable } from '../scoreEntry';
import { useMatchSides } from '../useMatchSides';
import { useScoreEntry } from '../useScoreEntry';
import { useSendScore } from '../useSendScore';

function ResultForm({ match, matchQuery, onDone }) {
  const { t } = useTranslation('results');
  const { players, opponentName, convertSides } = useMatchSides(match);
  const initialSets = match.allowedActions.includes('editResult') ? convertSides(match.sets) : [];
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { draft: createDraft(match.format, initialSets) },
  });
  const entry = useScoreEntry(control);
  const allowLeave = useDiscardGuard(formState.isDirty);
  const sendScore = useSendScore(match);

  function leaveScreen() {
    allowLeave();
    onDone();
  }

  const { submit, isPending } = useSubmit(
    async ({ draft }) => {
      await sendScore(convertSides(convertDraftToSets(draft)));
      leaveScreen();
    },
    { onError: entry.handleSubmitError },
  );

  const footer = (
    <Column>
      <ScoreKeypad entry={entry} players={players} />
      <Button
        label={t('enter.submit')}
        isDisabled={!isDraftSubmittable(entry.draft)}
        isPending={isPending}
        onPress={handleSubmit(submit)}
      />
    </Column>
  );

  return (
    <Screen title={t('enter.title')} footer={footer}>
      <OfflineBanner query={matchQuery} />
      <MatchCaption match={match} />
      <ScoreEditor entry={entry} players={players} />
      <Text variant="caption" color="textMuted" align="center">
        {t('enter.matchTiebreakHint')}
      </Text>
      <StatusCard
        icon="shield-check-outline"
        title={t('enter.opponentConfirms', { name: opponentName })}
        message={t('enter.countsAnyway')}
      />
      <NotPlayedButton match={match} onReported={leaveScreen} />
    </Screen>
  );
}

export function EnterResultScreen({ route, navigation }) {
  const { t } = useTranslation('results');
  return (
    <ResultActionScreen
      matchId={route.params.matchId}
      title={t('enter.title')}
      actions={['submitResult', 'editResult']}
    >
      {(match, matchQuery) => (
        <ResultForm match={match} matchQuery={matchQuery} onDone={navigation.goBack} />
      )}
    </ResultActionScreen>
  );
}
