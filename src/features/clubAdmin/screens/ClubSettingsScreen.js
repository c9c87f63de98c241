import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useGetClubQuery, useUpdateClubMutation } from '../../../api';
import {
  Button,
  ListGroup,
  ListRow,
  QueryState,
  Screen,
  showSuccessToast,
  Text,
  TextField,
  useDiscardGuard,
} from '../../../components';
import { useSubmit } from '../../../hooks';
import { createTextSchema } from '../../../utils';

const MAX_LENGTH = 120;

const clubSchema = object({
  name: createTextSchema({ maxLength: MAX_LENGTH, isRequired: true }),
  address: createTextSchema({ maxLength: MAX_LENGTH }),
});

export function ClubSettingsScreen({ route, navigation }) {
  const { clubId } = route.params;
  const { t } = useTranslation('clubAdmin');
  const clubQuery = useGetClubQuery({ id: clubId });
  const [updateClub] = useUpdateClubMutation();
  const { name = '', address = '' } = clubQuery.currentData ?? {};
  const { control, formState, handleSubmit, setFocus } = useForm({
    values: { name, address },
    resetOptions: { keepDirtyValues: true },
    resolver: yupResolver(clubSchema),
  });
  const allowLeave = useDiscardGuard(formState.isDirty);

  const { submit, isPending } = useSubmit(async (body) => {
    await updateClub({ id: clubId, body }).unwrap();
    showSuccessToast(t('settings.saved'));
    allowLeave();
    navigation.goBack();
  });

  return (
    <Screen
      title={t('settings.title')}
      footer={
        clubQuery.currentData && (
          <Button
            label={t('common:actions.save')}
            isPending={isPending}
            onPress={handleSubmit(submit)}
          />
        )
      }
    >
      <QueryState query={clubQuery}>
        {(club) => (
          <>
            <TextField
              control={control}
              name="name"
              label={t('settings.name')}
              maxLength={MAX_LENGTH}
              autoCapitalize="words"
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => setFocus('address')}
            />
            <TextField
              control={control}
              name="address"
              label={t('settings.address')}
              hint={t('settings.addressHint')}
              maxLength={MAX_LENGTH}
              autoComplete="street-address"
              enterKeyHint="done"
            />
            <ListGroup>
              <ListRow
                icon="map-marker"
                title={t('settings.location')}
                subtitle={club.city}
                onPress={() => navigation.navigate('ClubLocation', { clubId })}
              />
            </ListGroup>
            <Text variant="caption" color="textMuted">
              {t('settings.adminsNote')}
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
