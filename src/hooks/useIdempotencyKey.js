import { useCallback, useRef } from 'react';
import { createIdempotencyKey } from '../api';

/** Returns `getIdempotencyKey(body)`, which keeps its key for as long as `body` is unchanged. */
export function useIdempotencyKey() {
  const lastRequestRef = useRef(null);
  return useCallback((body) => {
    const serializedBody = JSON.stringify(body);
    if (!lastRequestRef.current || lastRequestRef.current.serializedBody !== serializedBody) {
      lastRequestRef.current = { serializedBody, key: createIdempotencyKey() };
    }
    return lastRequestRef.current.key;
  }, []);
}
