import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../../components';

const SHORTCUTS = {
  invitations: { icon: 'ticket-confirmation-outline', routeName: 'EnterCode' },
  past: { icon: 'history', routeName: 'ScheduleMatch', params: { mode: 'record' } },
};

/** The row above a tab's list that adds a match which is not in it yet. */
export function MatchesShortcut({ tab }) {
  const { t } = useTranslation('matches');
  const navigation = useNavigation();
  const { icon, routeName, params } = SHORTCUTS[tab];
  return (
    <ListGroup>
      <ListRow
        icon={icon}
        title={t(`list.${tab}.shortcut`)}
        onPress={() => navigation.navigate(routeName, params)}
      />
    </ListGroup>
  );
}
