import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen, Segments, showSuccessToast, useDiscardGuard } from '../../../components';
import { useOpenTab, useSubmit } from '../../../hooks';
import { PROFILE_STEPS } from '../profileSteps';
import { useProfileForm } from '../useProfileForm';

/** Saving leads to Home, or back to the screen that asked for one `step` by route param. */
export function EditProfileScreen({ navigation, route }) {
  const { t } = useTranslation('profile');
  const openTab = useOpenTab();
  const { form, confirmCity, saveProfile } = useProfileForm();
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const requestedStepName = route.params?.step;
  const [stepName, setStepName] = useState(requestedStepName);
  const step = PROFILE_STEPS.find(({ name }) => name === stepName) ?? PROFILE_STEPS[0];

  const { submit, isPending } = useSubmit(async (values) => {
    if (!(await confirmCity())) {
      setStepName('location');
      return;
    }
    await saveProfile(values);
    showSuccessToast(t('edit.saved'));
    allowLeave();
    if (requestedStepName) {
      navigation.goBack();
    } else {
      openTab('Home');
    }
  });

  function showFirstInvalidStep(errors) {
    setStepName(
      PROFILE_STEPS.find(({ fieldNames }) => fieldNames.some((name) => errors[name])).name,
    );
  }

  return (
    <Screen
      title={t('edit.title')}
      subheader={
        <Segments
          label={t('edit.title')}
          options={PROFILE_STEPS.map(({ name }) => ({
            value: name,
            label: t(`steps.${name}.tab`),
          }))}
          value={step.name}
          onChange={setStepName}
        />
      }
      footer={
        <Button
          label={t('common:actions.save')}
          isPending={isPending}
          onPress={form.handleSubmit(submit, showFirstInvalidStep)}
        />
      }
    >
      <step.Fields form={form} />
    </Screen>
  );
}
