import { CourtCover } from '../../../components';
import { createStyles } from '../../../theme';
import { getCoverSurface } from '../coverSurface';
import { ClubHeading } from './ClubHeading';

export function ClubCover({ clubId, style, ...headingProps }) {
  const styles = useStyles();
  return (
    <CourtCover surface={getCoverSurface(clubId)} hasBall style={[styles.cover, style]}>
      <ClubHeading variant="headline" {...headingProps} />
    </CourtCover>
  );
}

// The right padding keeps a long name clear of the ball.
const useStyles = createStyles(() => ({ cover: { minHeight: 112, paddingRight: 56 } }));
