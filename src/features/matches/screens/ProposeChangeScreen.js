import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useCreateProposalMutation, useGetMatchQuery } from '../../../api';
import {
  Banner,
  Button,
  DateTimeField,
  QueryState,
  Screen,
  showSuccessToast,
  Skeleton,
  TextField,
  useDiscardGuard,
  useHaptics,
} from '../../../components';
import { useCurrentUser, useSubmit } from '../../../hooks';
import { createTextSchema, getFirstName } from '../../../utils';
import { AlternativeTimes } from '../components/AlternativeTimes';
import { MatchCover } from '../components/MatchCover';
import { formatPlace, getOtherPlayer } from '../matchDisplay';
import { createMatchTimeSchema, getMatchTimeLimits, MAX_PLACE_LENGTH } from '../matchLimits';

const proposalSchema = object({
  scheduledAt: createMatchTimeSchema('future'),
  place: createTextSchema({ maxLength: MAX_PLACE_LENGTH }),
});

export function ProposeChangeScreen({ route, navigation }) {
  const { t } = useTranslation('matches');
  const { triggerSuccess } = useHaptics();
  const matchQuery = useGetMatchQuery({ id: route.params.matchId });
  const [createProposal] = useCreateProposalMutation();
  const match = matchQuery.currentData;

  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(proposalSchema),
    values: { scheduledAt: match?.scheduledAt ?? null, place: match?.place ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const hasChanges = Boolean(formState.dirtyFields.scheduledAt || formState.dirtyFields.place);
  const allowLeave = useDiscardGuard(hasChanges);

  const { submit, isPending } = useSubmit(async (body) => {
    await createProposal({ id: match.id, body }).unwrap();
    triggerSuccess();
    showSuccessToast(t('proposal.success'));
    allowLeave();
    navigation.goBack();
  });

  return (
    <Screen
      title={t('proposal.title')}
      footer={
        <Button
          label={t('proposal.send')}
          icon="send"
          isDisabled={!hasChanges}
          isPending={isPending}
          onPress={handleSubmit(submit)}
        />
      }
    >
      <QueryState query={matchQuery} skeleton={<Skeleton shape="detail" height={112} />}>
        {() => <ProposalFields match={match} control={control} />}
      </QueryState>
    </Screen>
  );
}

function ProposalFields({ match, control }) {
  const { t } = useTranslation('matches');
  const otherPlayer = getOtherPlayer(match, useCurrentUser().id);
  const bookingNoticeKey = match.booking?.isMadeWithMatch ? 'courtReleased' : 'bookingStays';

  return (
    <>
      <MatchCover
        surface={match.surface}
        badge={t('proposal.currentPlan')}
        scheduledAt={match.scheduledAt}
        location={formatPlace(match.place)}
      />
      <AlternativeTimes opponent={otherPlayer} control={control} />
      <DateTimeField
        control={control}
        name="scheduledAt"
        label={t('fields.when')}
        {...getMatchTimeLimits('future')}
      />
      <TextField
        control={control}
        name="place"
        label={t('fields.where')}
        placeholder={t('fields.toBeAgreed')}
        icon="map-marker-outline"
        maxLength={MAX_PLACE_LENGTH}
        enterKeyHint="done"
      />
      <Banner
        title={t('proposal.standsUntilAccepted', { name: getFirstName(otherPlayer) })}
        message={match.booking && t(`proposal.${bookingNoticeKey}`)}
      />
    </>
  );
}
