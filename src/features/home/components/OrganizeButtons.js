import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../../components';

export function OrganizeButtons() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <Row>
      <Button
        label={t('organize')}
        icon="tennis"
        isFlexible
        onPress={() => navigation.navigate('ScheduleMatch')}
      />
      <Button
        label={t('invite')}
        icon="link-variant"
        variant="secondary"
        onPress={() => navigation.navigate('ScheduleMatch', { mode: 'link' })}
      />
    </Row>
  );
}
