import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';

/** The empty state of a player with no validated match. */
export function NoResultsState({ title, message }) {
  const { t } = useTranslation('results');
  const navigation = useNavigation();

  return (
    <EmptyState
      title={title}
      message={message}
      action={{
        label: t('noResults.organize'),
        icon: 'tennis',
        onPress: () => navigation.navigate('ScheduleMatch'),
      }}
      secondaryActions={[
        {
          label: t('noResults.record'),
          onPress: () => navigation.navigate('ScheduleMatch', { mode: 'record' }),
        },
      ]}
    />
  );
}
