import { nanoid } from '@reduxjs/toolkit';

export function createIdempotencyKey() {
  return nanoid();
}
