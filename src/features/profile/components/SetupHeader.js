import { useTranslation } from 'react-i18next';

import { Ball, Column, IconButton, ProgressBar, Row, Text, TextLink } from '../../../components';
import { useSignOut } from '../../auth';

export function SetupHeader({ stepIndex, stepCount, onBack }) {
  const { t } = useTranslation('profile');
  const signOut = useSignOut();
  const isFirstStep = stepIndex === 0;
  const progressText = t('setup.progress', { step: stepIndex + 1, stepCount });

  return (
    <Row gap="md">
      {isFirstStep ? (
        <Ball size={44} />
      ) : (
        <IconButton icon="chevron-left" label={t('common:actions.back')} onPress={onBack} />
      )}
      <Column gap="sm" isFlexible>
        <Text variant="label" color="textMuted">
          {progressText}
        </Text>
        <ProgressBar fraction={(stepIndex + 1) / stepCount} label={progressText} />
      </Column>
      {isFirstStep && (
        <TextLink label={t('setup.signOut')} color="textMuted" onPress={() => signOut()} />
      )}
    </Row>
  );
}
