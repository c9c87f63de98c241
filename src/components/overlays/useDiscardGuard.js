import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from './OverlayProvider';

/**
 * Asks for confirmation before the screen is removed while `hasUnsavedChanges` is true.
 * Returns `allowLeave()`, to call before navigating away after a successful save.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isLeaveAllowedRef = useRef(false);

  function confirmDiscard() {
    return requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeaveAllowedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeaveAllowedRef.current = true;
  }, []);
}
