import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { isInstant } from '../../src/utils/formats.js';

describe('isInstant', () => {
  for (const text of ['2032-02-29T10:00:00Z', '2030-01-01T10:00:00.123+05:30']) {
    test(`accepts ${text}`, () => assert.equal(isInstant(text), true));
  }

  const invalidInstants = [
    '2030-02-29T10:00:00Z',
    '2030-13-01T10:00:00Z',
    '0000-01-01T10:00:00Z',
    '2030-06-30T23:59:60Z',
    '2030-01-01T10:00:00+23:00',
    '2030-01-01T10:00:00',
  ];
  for (const text of invalidInstants) {
    test(`rejects ${text}`, () => assert.equal(isInstant(text), false));
  }
});
