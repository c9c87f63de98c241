import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { useCreateReportMutation } from '../../../api';
import {
  Banner,
  Button,
  FormField,
  ListGroup,
  ListRow,
  Screen,
  showSuccessToast,
  TextField,
  useDiscardGuard,
  useField,
} from '../../../components';
import { useSubmit } from '../../../hooks';
import { createTextSchema } from '../../../utils';

const REASONS = ['harassment', 'offensive', 'spam', 'fake', 'other'];
const MAX_DETAILS_LENGTH = 300;

const resolver = yupResolver(
  object({
    reason: string().required('safety:report.reasonRequired'),
    details: createTextSchema({ maxLength: MAX_DETAILS_LENGTH }),
  }),
);

function ReasonField({ control }) {
  const { t } = useTranslation('safety');
  const { field, error } = useField({ control, name: 'reason' });

  return (
    <FormField label={t('report.reason')} error={error}>
      <ListGroup role="radiogroup" aria-label={t('report.reason')}>
        {REASONS.map((reason) => (
          <ListRow
            key={reason}
            role="radio"
            title={t(`report.reasons.${reason}`)}
            isSelected={field.value === reason}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </ListGroup>
    </FormField>
  );
}

export function ReportScreen({ navigation, route }) {
  const { t } = useTranslation('safety');
  const { subjectType, subjectId } = route.params;
  const [createReport] = useCreateReportMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: { reason: '', details: '' },
  });
  const allowLeave = useDiscardGuard(Boolean(formState.dirtyFields.details));

  const { submit, isPending } = useSubmit(async (values) => {
    await createReport({ body: { subjectType, subjectId, ...values } }).unwrap();
    showSuccessToast(t('report.success'));
    allowLeave();
    navigation.goBack();
  });

  return (
    <Screen
      title={t(`report.titles.${subjectType}`)}
      footer={
        <Button
          label={t('report.send')}
          icon="flag"
          isPending={isPending}
          onPress={handleSubmit(submit)}
        />
      }
    >
      <ReasonField control={control} />
      <TextField
        control={control}
        name="details"
        label={t('report.details')}
        maxLength={MAX_DETAILS_LENGTH}
        multiline
      />
      <Banner icon="shield-check-outline" message={t('report.privacy')} />
    </Screen>
  );
}
