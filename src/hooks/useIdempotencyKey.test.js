import { renderHook } from '@testing-library/react-native';
import { useIdempotencyKey } from './useIdempotencyKey';

test('returns the same key when an equal body is retried', () => {
  const getIdempotencyKey = renderHook(useIdempotencyKey).result.current;
  expect(getIdempotencyKey({ format: 'bo3' })).toBe(getIdempotencyKey({ format: 'bo3' }));
});

test('returns a new key when the body changes', () => {
  const getIdempotencyKey = renderHook(useIdempotencyKey).result.current;
  expect(getIdempotencyKey({ format: 'bo3' })).not.toBe(getIdempotencyKey({ format: 'bo5' }));
});
