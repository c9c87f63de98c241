import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useValidateResultMutation } from '../../../api';
import { Button, Row, showSuccessToast, useHaptics } from '../../../components';
import { useCurrentUser, useSubmit } from '../../../hooks';
import { getPlayerPoints } from '../score';

export function ValidationButtons({ match, size = 'medium' }) {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { triggerSuccess } = useHaptics();
  const [validateResult] = useValidateResultMutation();
  const points = getPlayerPoints(match.pendingPoints, match, user.id);

  const { submit: confirmResult, isPending } = useSubmit(async () => {
    const body = { decision: 'confirm', resultVersion: match.resultVersion };
    await validateResult({ id: match.id, body }).unwrap();
    triggerSuccess();
    showSuccessToast(t('validate.confirmed', { points }));
  });

  return (
    <Row isWrapping>
      <Button
        label={t('validate.dispute')}
        variant="secondary"
        size={size}
        isDisabled={isPending}
        onPress={() => navigation.navigate('DisputeResult', { matchId: match.id })}
        style={styles.button}
      />
      <Button
        label={t('validate.confirm', { points })}
        size={size}
        isPending={isPending}
        onPress={confirmResult}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
