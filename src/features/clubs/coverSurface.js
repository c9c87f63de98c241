import { COURT_SURFACES } from '../../utils';

/** Gives each club the same cover colour on every screen. */
export function getCoverSurface(clubId) {
  return COURT_SURFACES[clubId.charCodeAt(0) % COURT_SURFACES.length];
}
