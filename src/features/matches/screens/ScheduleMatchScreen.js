import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, useDiscardGuard } from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { CityPrompt } from '../../profile';
import { getInitialRecipient } from '../schedule/matchDraft';
import { MatchFields } from '../schedule/MatchFields';
import { OpenMatchHint } from '../schedule/OpenMatchHint';
import { RecipientPicker } from '../schedule/RecipientPicker';
import { SendFooter } from '../schedule/SendFooter';
import { useMatchDraft } from '../schedule/useMatchDraft';
import { useSendInvitation } from '../schedule/useSendInvitation';

function getAllowedPeriod({ isRecording, isOpen }) {
  if (isRecording) {
    return 'past';
  }
  return isOpen ? 'future' : 'any';
}

export function ScheduleMatchScreen({ route }) {
  const { t } = useTranslation('matches');
  const user = useCurrentUser();
  const { opponentId, mode, bookingId } = route.params ?? {};
  const [recipient, setRecipient] = useState(getInitialRecipient({ opponentId, mode }));
  const isRecording = mode === 'record';
  const isOpen = recipient.kind === 'open';
  const isCityMissing = isOpen && user.lat === null;
  const period = getAllowedPeriod({ isRecording, isOpen });

  const draft = useMatchDraft({ recipient, bookingId, period });
  const { dirtyFields } = draft.form.formState;
  const allowLeave = useDiscardGuard(Boolean(dirtyFields.place || dirtyFields.note));
  const sending = useSendInvitation({ recipient, court: draft.court, onSent: allowLeave });

  return (
    <Screen
      title={t(isRecording ? 'schedule.recordTitle' : 'organize')}
      footer={
        !isCityMissing && (
          <SendFooter
            draft={draft}
            recipient={recipient}
            isPending={sending.isPending}
            onPress={draft.form.handleSubmit(sending.submit)}
          />
        )
      }
    >
      <RecipientPicker recipient={recipient} onChange={setRecipient} hasOpenOption={!isRecording} />
      {isCityMissing ? (
        <CityPrompt />
      ) : (
        <>
          {isOpen && <OpenMatchHint />}
          <MatchFields draft={draft} period={period} />
        </>
      )}
    </Screen>
  );
}
