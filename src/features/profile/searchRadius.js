import { useTranslation } from 'react-i18next';

import { useUpdateSettingsMutation } from '../../api';
import { showInfoToast } from '../../components';
import { useSubmit } from '../../hooks';
import { formatDistance } from '../../utils';

const STANDARD_RADII_KM = [5, 10, 15, 25, 50, 100, 200];

/** Lists the standard radii and `currentRadiusKm` as `{ value, label }`, in ascending order. */
export function listRadiusOptions(currentRadiusKm) {
  return [...new Set([...STANDARD_RADII_KM, currentRadiusKm])]
    .sort((first, second) => first - second)
    .map((radiusKm) => ({ value: radiusKm, label: formatDistance(radiusKm) }));
}

/** `submit(radiusKm)` saves the profile's search radius, says so, and calls `onUpdated`. */
export function useRadiusUpdate({ onUpdated } = {}) {
  const { t } = useTranslation('profile');
  const [updateSettings] = useUpdateSettingsMutation();

  return useSubmit(async (radiusKm) => {
    await updateSettings({ body: { radiusKm } }).unwrap();
    showInfoToast(t('radiusUpdated', { distance: formatDistance(radiusKm) }));
    onUpdated?.();
  });
}
