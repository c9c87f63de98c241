import { useTranslation } from 'react-i18next';

import { Column, ProgressBar, Row, Text } from '../../../components';
import { formatLongDate, formatZoneLabel, joinDetails } from '../../../utils';

export function OccupancySummary({ overview }) {
  const { t } = useTranslation('courts');
  const { day, timeZone, courts, occupancyPercent } = overview;
  const bookingCount = courts.flatMap((court) => court.bookings).length;
  const occupancyLabel = t('overview.occupancy', { percent: occupancyPercent });

  return (
    <Column gap="sm">
      <Row gap="xs" justify="space-between" isWrapping>
        <Text variant="rowTitle">{formatLongDate(day)}</Text>
        <Text variant="caption" color="textMuted">
          {joinDetails(
            t('overview.bookingCount', { count: bookingCount }),
            occupancyLabel,
            formatZoneLabel(day, { timeZone }),
          )}
        </Text>
      </Row>
      <ProgressBar fraction={occupancyPercent / 100} label={occupancyLabel} />
    </Column>
  );
}
