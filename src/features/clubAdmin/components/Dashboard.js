import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup, ListRow, StatStrip, Tag } from '../../../components';
import { formatNumber } from '../../../utils';
import { TodayOnCourtSection, useCourtSummary } from '../../courts';
import { ClubEventsRow } from '../../events';

const UNKNOWN_VALUE = '–';

export function Dashboard({ clubId, dashboard }) {
  const { t } = useTranslation('clubAdmin');
  const navigation = useNavigation();
  const { memberCount, invitationCount, joinRequestCount } = dashboard;
  const { activeCourtCount, disabledCourtCount, occupancyPercent } = useCourtSummary(clubId);
  const hasCourtCounts = activeCourtCount !== undefined;
  const courtCount = activeCourtCount + disabledCourtCount;

  function describeCourts() {
    if (courtCount === 0) {
      return t('noCourts');
    }
    const openText = t('openCourts', { count: activeCourtCount });
    const disabledText = t('disabledCourts', { count: disabledCourtCount });
    return disabledCourtCount > 0 ? `${openText}, ${disabledText}` : openText;
  }

  function openMembers() {
    navigation.navigate('Members', {
      clubId,
      segment: joinRequestCount > 0 ? 'requests' : 'members',
    });
  }

  return (
    <>
      <StatStrip
        items={[
          { label: t('members'), value: formatNumber(memberCount) },
          { label: t('courts'), value: hasCourtCounts ? formatNumber(courtCount) : UNKNOWN_VALUE },
          {
            label: t('bookedToday'),
            value:
              occupancyPercent === undefined ? UNKNOWN_VALUE : t('percent', { occupancyPercent }),
          },
        ]}
      />
      <Button
        label={t('registerMembers')}
        icon="account-plus"
        onPress={() => navigation.navigate('RegisterMembers', { clubId })}
      />
      <TodayOnCourtSection clubId={clubId} />
      <ListGroup>
        <ListRow
          icon="account-group"
          title={t('members')}
          subtitle={t('invited', { count: invitationCount })}
          trailing={
            joinRequestCount > 0 && (
              <Tag tone="accent" label={t('requests', { count: joinRequestCount })} />
            )
          }
          onPress={openMembers}
        />
        <ListRow
          icon="tennis"
          title={t('courts')}
          subtitle={hasCourtCounts && describeCourts()}
          onPress={() => navigation.navigate('ClubCourts', { clubId })}
        />
        <ClubEventsRow clubId={clubId} />
      </ListGroup>
    </>
  );
}
