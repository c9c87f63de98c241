import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, Text } from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { CityPrompt } from '../../profile';
import { isInPast } from '../matchDisplay';
import { getInitialRecipient } from '../schedule/matchDraft';
import { MatchFields } from '../schedule/MatchFields';
import { OpenMatchHint } from '../schedule/OpenMatchHint';
import { RecipientPicker } from '../schedule/RecipientPicker';
import { SendFooter } from '../schedule/SendFooter';
import { useMatchDraft } from '../schedule/useMatchDraft';

function getAllowedPeriod({ isRecording, isOpen }) {
  if (isRecording) {
    return 'past';
  }
  return isOpen ? 'future' : 'any';
}

export function ScheduleMatchScreen({ route }) {
  const { t } = useTranslation('matches');
  const user = useCurrentUser();
  const { opponentId, mode, bookingId, scheduledAt } = route.params ?? {};
  const [recipient, setRecipient] = useState(getInitialRecipient({ opponentId, mode }));
  const isRecording = mode === 'record';
  const isOpen = recipient.kind === 'open';
  const isCityMissing = isOpen && user.lat === null;
  const period = getAllowedPeriod({ isRecording, isOpen });

  // A cached search result can hold a time that has passed.
  const isTimeRequested =
    scheduledAt && recipient.playerId === opponentId && !isInPast(scheduledAt);
  const requestedTime = isTimeRequested ? scheduledAt : null;
  const draft = useMatchDraft({ recipient, bookingId, requestedTime, period });

  return (
    <Screen
      title={t(isRecording ? 'schedule.recordTitle' : 'organize')}
      footer={!isCityMissing && <SendFooter draft={draft} recipient={recipient} />}
    >
      <RecipientPicker recipient={recipient} onChange={setRecipient} hasOpenOption={!isRecording} />
      {isCityMissing ? (
        <CityPrompt />
      ) : (
        <>
          {isOpen && <OpenMatchHint />}
          {isRecording && (
            <Text variant="caption" color="textMuted">
              {t('schedule.recordHint')}
            </Text>
          )}
          <MatchFields draft={draft} period={period} />
        </>
      )}
    </Screen>
  );
}
