import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useUpdateMemberMutation } from '../../../api';
import { Button, Sheet, TextField } from '../../../components';
import { createFieldErrorHandler, useSubmit } from '../../../hooks';
import { MAX_MEMBER_NUMBER_LENGTH, memberNumberSchema } from '../memberNumberSchema';

const formSchema = object({ memberNumber: memberNumberSchema });

export function MemberNumberSheet({ isOpen, onClose, ...formProps }) {
  const { t } = useTranslation('members');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('detail.editNumber')}>
      <MemberNumberForm onSaved={onClose} {...formProps} />
    </Sheet>
  );
}

function MemberNumberForm({ clubId, member, onSaved }) {
  const { t } = useTranslation('members');
  const [updateMember] = useUpdateMemberMutation();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { memberNumber: member.memberNumber ?? '' },
    resolver: yupResolver(formSchema),
  });

  const { submit, isPending } = useSubmit(
    async (body) => {
      await updateMember({ id: clubId, userId: member.id, body }).unwrap();
      onSaved();
    },
    {
      onError: createFieldErrorHandler({
        setError,
        fieldName: 'memberNumber',
        codes: ['MEMBER_NUMBER_TAKEN', 'MEMBER_NUMBER_INVITED'],
      }),
    },
  );

  return (
    <>
      <TextField
        control={control}
        name="memberNumber"
        label={t('detail.number')}
        hint={t('detail.numberHint')}
        maxLength={MAX_MEMBER_NUMBER_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={handleSubmit(submit)}
      />
      <Button
        label={t('common:actions.save')}
        isPending={isPending}
        onPress={handleSubmit(submit)}
      />
    </>
  );
}
