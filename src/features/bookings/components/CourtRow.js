import { useTranslation } from 'react-i18next';

import { CourtCover, ListRow } from '../../../components';
import { createStyles } from '../../../theme';
import { joinDetails } from '../../../utils';

export function CourtRow({ court, ...rowProps }) {
  const styles = useStyles();
  const { t } = useTranslation('bookings');
  const openingHours = joinDetails(
    `${court.openFrom}–${court.openTo}`,
    t('courts.slotLength', { minutes: court.slotMinutes }),
  );
  return (
    <ListRow
      leading={
        <CourtCover
          surface={court.surface}
          style={[styles.thumbnail, !court.active && styles.disabled]}
        />
      }
      title={joinDetails(court.name, t(`common:surface.${court.surface}`))}
      subtitle={court.active ? openingHours : t('courts.disabled')}
      {...rowProps}
    />
  );
}

const useStyles = createStyles(({ radius, sizes }) => ({
  thumbnail: { width: sizes.touchTarget, minHeight: sizes.touchTarget, borderRadius: radius.tile },
  disabled: { opacity: 0.35 },
}));
