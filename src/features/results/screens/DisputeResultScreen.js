import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useValidateResultMutation } from '../../../api';
import {
  Banner,
  Button,
  Column,
  OfflineBanner,
  Screen,
  Segments,
  showInfoToast,
  Text,
  TextField,
  useDiscardGuard,
} from '../../../components';
import { useSubmit } from '../../../hooks';
import { createTextSchema } from '../../../utils';
import { ResultActionScreen } from '../components/ResultActionScreen';
import { ScoreEditor } from '../components/ScoreEditor';
import { ScoreKeypad } from '../components/ScoreKeypad';
import { formatScore } from '../score';
import { convertDraftToSets, createDraft, isDraftSubmittable } from '../scoreEntry';
import { useMatchSides } from '../useMatchSides';
import { useScoreEntry } from '../useScoreEntry';

const MAX_REASON_LENGTH = 300;
const disputeSchema = object({
  reason: createTextSchema({ maxLength: MAX_REASON_LENGTH, isRequired: true }),
});

function DisputeForm({ match, matchQuery, onDone }) {
  const { t } = useTranslation('results');
  const { players, opponentName: name, convertSides } = useMatchSides(match);
  const [kind, setKind] = useState('score');
  const hasScore = kind === 'score';
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { draft: createDraft(match.format), reason: '' },
    resolver: yupResolver(disputeSchema),
  });
  const entry = useScoreEntry(control);
  const allowLeave = useDiscardGuard(formState.isDirty);
  const [validateResult] = useValidateResultMutation();
  const submittedScore = formatScore(convertSides(match.sets));
  const isSameScore = hasScore && formatScore(convertDraftToSets(entry.draft)) === submittedScore;

  const { submit, isPending } = useSubmit(
    async ({ draft, reason }) => {
      const sets = hasScore ? convertSides(convertDraftToSets(draft)) : undefined;
      const body = { decision: 'dispute', resultVersion: match.resultVersion, reason, sets };
      await validateResult({ id: match.id, body }).unwrap();
      showInfoToast(t('dispute.sent', { name }));
      allowLeave();
      onDone();
    },
    { onError: entry.handleSubmitError },
  );

  const footer = (
    <Column>
      {hasScore && entry.cursor && <ScoreKeypad entry={entry} players={players} />}
      <Button
        label={t('dispute.submit')}
        isDisabled={isSameScore || (hasScore && !isDraftSubmittable(entry.draft))}
        isPending={isPending}
        onPress={handleSubmit(submit)}
      />
    </Column>
  );

  return (
    <Screen title={t('dispute.title')} footer={footer}>
      <OfflineBanner query={matchQuery} />
      <Text variant="caption" color="textMuted" align="center">
        {t('dispute.submittedScore', { name, score: submittedScore })}
      </Text>
      <Segments
        label={t('dispute.kind')}
        options={[
          { value: 'score', label: t('dispute.otherScore') },
          { value: 'notPlayed', label: t('dispute.notPlayed') },
        ]}
        value={kind}
        onChange={setKind}
      />
      {hasScore && <ScoreEditor entry={entry} players={players} />}
      {isSameScore && <Banner tone="warning" message={t('dispute.sameScore', { name })} />}
      <TextField
        control={control}
        name="reason"
        label={t('dispute.reason')}
        hint={t('dispute.reasonHint', { name })}
        placeholder={t(hasScore ? 'dispute.scoreExample' : 'dispute.notPlayedExample')}
        maxLength={MAX_REASON_LENGTH}
        multiline
        onFocus={entry.clearCursor}
      />
    </Screen>
  );
}

export function DisputeResultScreen({ route, navigation }) {
  const { t } = useTranslation('results');
  const { matchId } = route.params;
  return (
    <ResultActionScreen matchId={matchId} title={t('dispute.title')} actions={['validate']}>
      {(match, matchQuery) => (
        <DisputeForm match={match} matchQuery={matchQuery} onDone={navigation.goBack} />
      )}
    </ResultActionScreen>
  );
}
