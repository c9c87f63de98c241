import { useTranslation } from 'react-i18next';

import { CourtCover, ListRow } from '../../../components';
import { createStyles } from '../../../theme';
import { joinDetails } from '../../../utils';

export function CourtRow({ court, ...rowProps }) {
  const styles = useStyles();
  const { t } = useTranslation('bookings');
  return (
    <ListRow
      leading={
        <CourtCover
          surface={court.surface}
          style={[styles.thumbnail, !court.active && styles.disabled]}
        />
      }
      title={court.name}
      subtitle={joinDetails(
        t(`common:surface.${court.surface}`),
        `${court.openFrom}–${court.openTo}`,
        t('courts.slotLength', { minutes: court.slotMinutes }),
      )}
      {...rowProps}
    />
  );
}

const useStyles = createStyles(({ radius, sizes }) => ({
  thumbnail: { width: sizes.touchTarget, minHeight: sizes.touchTarget, borderRadius: radius.tile },
  disabled: { opacity: 0.35 },
}));
