import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '../../services';

const disabledHaptics = { triggerSuccess() {}, triggerSelection() {} };

/** Returns the haptics service, or no-ops when Reduce Motion is on. */
export function useHaptics() {
  const { haptics } = useServices();
  return useReducedMotion() ? disabledHaptics : haptics;
}
