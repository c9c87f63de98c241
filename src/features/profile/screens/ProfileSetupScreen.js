import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button, CourtCover, Screen, Text } from '../../../components';
import { useSubmit } from '../../../hooks';
import { useHardwareBack } from '../../../utils';
import { InviteCodeEntry } from '../../invites';
import { SetupHeader } from '../components/SetupHeader';
import { PROFILE_STEPS } from '../profileSteps';
import { useProfileForm } from '../useProfileForm';

/** Once the profile is saved, the root navigator replaces this screen with Home. */
export function ProfileSetupScreen() {
  const { t } = useTranslation('profile');
  const { form, confirmCity, saveProfile } = useProfileForm();
  const surface = useWatch({ control: form.control, name: 'surface' });
  const [stepIndex, setStepIndex] = useState(0);
  const step = PROFILE_STEPS[stepIndex];
  const isLastStep = stepIndex === PROFILE_STEPS.length - 1;
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  // Below the cover, the city suggestions would be behind the keyboard.
  const hasCover = !(isKeyboardVisible && step.name === 'location');

  async function showNextStep() {
    const isValid = await form.trigger(step.fieldNames, { shouldFocus: true });
    if (isValid && (step.name !== 'location' || (await confirmCity()))) {
      setStepIndex(stepIndex + 1);
    }
  }

  function showPreviousStep() {
    setStepIndex(stepIndex - 1);
  }

  const { submit, isPending } = useSubmit(
    isLastStep ? form.handleSubmit(saveProfile) : showNextStep,
  );
  useHardwareBack(showPreviousStep, { isEnabled: stepIndex > 0 });

  return (
    <Screen
      key={step.name}
      header={
        <SetupHeader
          stepIndex={stepIndex}
          stepCount={PROFILE_STEPS.length}
          onBack={showPreviousStep}
        />
      }
      footer={
        <Button
          label={isLastStep ? t('setup.finish') : t('common:actions.next')}
          isPending={isPending}
          onPress={() => submit()}
        />
      }
    >
      {hasCover && (
        <CourtCover surface={surface}>
          <Text role="heading" variant="display" color="onCover">
            {t(`steps.${step.name}.title`)}
          </Text>
          <Text color="onCover">{t(`steps.${step.name}.subtitle`)}</Text>
        </CourtCover>
      )}
      <step.Fields form={form} />
      {stepIndex === 0 && <InviteCodeEntry />}
    </Screen>
  );
}
