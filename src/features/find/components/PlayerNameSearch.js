import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, EmptyState, Row, SearchField, TextLink } from '../../../components';
import { createStyles } from '../../../theme';
import { useHardwareBack } from '../../../utils';
import { useInviteFriendAction } from '../useInviteFriendAction';
import { PlayerList } from './PlayerList';

export function PlayerNameSearch({ onClose }) {
  const styles = useStyles();
  const { t } = useTranslation('find');
  const inviteAction = useInviteFriendAction();
  const [name, setName] = useState('');
  useHardwareBack(onClose, { isEnabled: useIsFocused() });

  return (
    <>
      <Column style={styles.header}>
        <Row gap="md">
          <SearchField
            label={t('nameSearch.label')}
            onSearch={setName}
            autoFocus
            style={styles.field}
          />
          <TextLink label={t('common:actions.cancel')} onPress={onClose} />
        </Row>
        {name === '' && (
          <EmptyState
            isCompact
            icon="account-search-outline"
            title={t('nameSearch.hintTitle')}
            message={t('nameSearch.hintMessage')}
          />
        )}
      </Column>
      {name !== '' && (
        <PlayerList
          queryParams={{ name }}
          empty={
            <EmptyState
              title={t('nameSearch.emptyTitle', { name })}
              message={t('nameSearch.emptyMessage')}
              action={inviteAction}
            />
          }
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  field: { flex: 1 },
}));
