import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useExportMembersMutation, useGetClubDashboardQuery } from '../../../api';
import { IconButton, Row, Screen, SearchField, Segments } from '../../../components';
import { useSubmit } from '../../../hooks';
import { createStyles } from '../../../theme';
import { formatNumber } from '../../../utils';
import { InvitationList } from '../components/InvitationList';
import { JoinRequestList } from '../components/JoinRequestList';
import { MemberList } from '../components/MemberList';
import { useClubSharing } from '../useClubSharing';

const SEGMENTS = [
  { value: 'members', countKey: 'memberCount', List: MemberList },
  { value: 'invited', countKey: 'invitationCount', List: InvitationList },
  { value: 'requests', countKey: 'joinRequestCount', List: JoinRequestList },
];

export function MembersScreen({ route, navigation }) {
  const { clubId } = route.params;
  const styles = useStyles();
  const { t } = useTranslation('members');
  const [name, setName] = useState('');
  const dashboard = useGetClubDashboardQuery({ id: clubId }).currentData;
  const [exportMembers] = useExportMembersMutation();
  const { shareCsvFile } = useClubSharing(clubId);
  const segment = SEGMENTS.find(({ value }) => value === route.params.segment) ?? SEGMENTS[0];

  const { submit: shareExport, isPending: isExporting } = useSubmit(async () => {
    await shareCsvFile(await exportMembers({ id: clubId }).unwrap());
  });

  function toSegmentOption({ value, countKey }) {
    const label = t(`segments.${value}`);
    return { value, label: dashboard ? `${label} ${formatNumber(dashboard[countKey])}` : label };
  }

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      headerRight={
        <IconButton
          icon="account-plus"
          variant="primary"
          label={t('register.title')}
          onPress={() => navigation.navigate('RegisterMembers', { clubId })}
        />
      }
      subheader={
        <>
          <Segments
            label={t('title')}
            options={SEGMENTS.map(toSegmentOption)}
            value={segment.value}
            onChange={(value) => navigation.setParams({ segment: value })}
          />
          <Row>
            <SearchField
              label={t('list.search')}
              onSearch={setName}
              maxLength={120}
              style={styles.search}
            />
            <IconButton
              icon="tray-arrow-up"
              label={t('list.export')}
              isPending={isExporting}
              onPress={shareExport}
            />
          </Row>
        </>
      }
    >
      <segment.List clubId={clubId} name={name} dashboard={dashboard} />
    </Screen>
  );
}

const useStyles = createStyles(() => ({ search: { flex: 1 } }));
