import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import { Text } from '../display/Text';
import { Column } from '../layout/Column';
import { Sheet } from './Sheet';
import { SheetStack } from './SheetStack';
import { ToastHost } from './toasts';

const ConfirmationContext = createContext(null);

/** Hosts sheets, confirmations and toasts. Mount it inside every provider that they read. */
export function OverlayProvider({ children }) {
  const { t } = useTranslation('common');
  const [request, setRequest] = useState(null);

  const requestConfirmation = useCallback(
    (options) => new Promise((resolve) => setRequest({ ...options, resolve })),
    [],
  );

  function settleRequest(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      <SheetStack>
        {children}
        {request && (
          <Sheet isOpen title={request.title} onClose={() => settleRequest(false)}>
            <Column gap="xl">
              {Boolean(request.message) && <Text color="textMuted">{request.message}</Text>}
              <Column gap="sm">
                <Button
                  label={request.confirmLabel}
                  variant={request.isDestructive ? 'danger' : 'primary'}
                  onPress={() => settleRequest(true)}
                />
                <Button
                  label={request.cancelLabel ?? t('actions.cancel')}
                  variant="secondary"
                  onPress={() => settleRequest(false)}
                />
              </Column>
            </Column>
          </Sheet>
        )}
      </SheetStack>
      <ToastHost />
    </ConfirmationContext>
  );
}

/**
 * Returns `requestConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive })`,
 * which resolves to whether the user confirmed.
 */
export function useConfirmation() {
  return useContext(ConfirmationContext);
}
