import { useState } from 'react';

import { useCurrentUser } from '../../hooks';
import { useRadiusUpdate } from '../profile';

// A null `level` or `km` follows the profile.
const DEFAULT_CHOICES = { level: null, km: null, includeAdjacentLevels: false, overlap: false };

/** Holds the filters of the opponent search. `values` are the query parameters of `GET /players`. */
export function usePlayerFilters() {
  const user = useCurrentUser();
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const radiusUpdate = useRadiusUpdate({ onUpdated: () => setValues({ km: null }) });

  function setValues(changes) {
    setChoices((currentChoices) => ({ ...currentChoices, ...changes }));
  }

  /** The server caps `km` at the profile's radius, so a larger `km` updates that radius. */
  function setDistance(km) {
    if (km > user.radiusKm) {
      radiusUpdate.submit(km);
    } else {
      setValues({ km: km === user.radiusKm ? null : km });
    }
  }

  const values = {
    ...choices,
    level: choices.level ?? user.level,
    km: Math.min(choices.km ?? user.radiusKm, user.radiusKm),
  };
  return { values, setValues, setDistance, isUpdatingRadius: radiusUpdate.isPending };
}
