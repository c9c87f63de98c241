import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useCreateClubInvitationMutation } from '../../../api';
import { Button, Screen, Text, TextField, useDiscardGuard, useHaptics } from '../../../components';
import { createFieldErrorHandler, useSubmit } from '../../../hooks';
import { createTextSchema } from '../../../utils';
import { MAX_MEMBER_NUMBER_LENGTH, memberNumberSchema } from '../memberNumberSchema';
import { useClubSharing } from '../useClubSharing';

const MAX_NAME_LENGTH = 120;

const invitationSchema = object({
  name: createTextSchema({ maxLength: MAX_NAME_LENGTH, isRequired: true }),
  memberNumber: memberNumberSchema,
});

export function InviteMemberScreen({ route, navigation }) {
  const { clubId, name = '' } = route.params;
  const { t } = useTranslation('members');
  const { triggerSuccess } = useHaptics();
  const sharing = useClubSharing(clubId);
  const [createInvitation, { error: lastError }] = useCreateClubInvitationMutation();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { name, memberNumber: '' },
    resolver: yupResolver(invitationSchema),
  });
  const allowLeave = useDiscardGuard(formState.isDirty);

  function openInvitation(invitationId) {
    allowLeave();
    navigation.replace('MemberInvitation', { clubId, invitationId });
  }

  const { submit, isPending } = useSubmit(
    async (body) => {
      const invitation = await createInvitation({ id: clubId, body }).unwrap();
      triggerSuccess();
      openInvitation(invitation.id);
      if (sharing.isReady) {
        await sharing.shareInvitation(invitation);
      }
    },
    {
      onError: createFieldErrorHandler({
        setError,
        fieldName: 'name',
        codes: ['ALREADY_INVITED', 'ALREADY_MEMBER'],
      }),
    },
  );

  return (
    <Screen
      title={t('invite.title')}
      footer={
        <Button
          label={t('invite.submit')}
          icon="share-variant"
          isPending={isPending}
          onPress={handleSubmit(submit)}
        />
      }
    >
      <Text color="textMuted">{t('invite.intro')}</Text>
      <TextField
        control={control}
        name="name"
        label={t('invite.name')}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('memberNumber')}
      />
      <TextField
        control={control}
        name="memberNumber"
        label={t('invite.memberNumber')}
        maxLength={MAX_MEMBER_NUMBER_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={handleSubmit(submit)}
      />
      {Boolean(lastError?.invitationId) && (
        <Button
          label={t('invite.openExisting')}
          variant="secondary"
          onPress={() => openInvitation(lastError.invitationId)}
        />
      )}
    </Screen>
  );
}
