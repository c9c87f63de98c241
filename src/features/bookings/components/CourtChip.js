import { Chip } from '../../../components';
import { getCourtColor } from '../../../theme';

export function CourtChip({ name, surface, ...chipProps }) {
  return <Chip role="radio" label={name} dotColor={getCourtColor(surface)} {...chipProps} />;
}
