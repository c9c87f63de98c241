import { useRef, useState } from 'react';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../api';
import { useServices } from '../services';

/**
 * Wraps an async write. `submit` ignores calls while one is pending and shows a failure as a
 * toast, unless `onError(error)` returns true. A write that fails offline is not queued.
 */
export function useSubmit(performWrite, { onError } = {}) {
  const { crashReporter } = useServices();
  const [isPending, setIsPending] = useState(false);
  // State alone would let through a second tap that arrives before the next render.
  const isPendingRef = useRef(false);

  function handleError(error) {
    if (onError?.(error) === true) {
      return;
    }
    // API errors are plain objects. An Error instance is a defect or a native module's failure.
    if (error instanceof Error) {
      crashReporter.captureError(error);
    }
    Toast.show({ type: 'error', text1: getErrorMessage(error) });
  }

  async function submitWrite(...writeArguments) {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await performWrite(...writeArguments);
    } catch (error) {
      handleError(error);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { submit: submitWrite, isPending };
}
