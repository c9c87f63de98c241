import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  formatInviteCode,
  generateInviteCode,
  normalizeInviteCode,
} from '../../src/utils/inviteCode.js';
import { cleanLine, cleanMultilineText } from '../../src/utils/text.js';

test('cleanLine keeps a joined emoji', () => {
  assert.equal(cleanLine('👩‍👧'), '👩‍👧');
});

test('cleanMultilineText keeps at most one blank line', () => {
  assert.equal(cleanMultilineText(' One \r\nTwo\n\n\n\nThree\n'), 'One\nTwo\n\nThree');
});

test('an invite code is formatted as two groups of five Crockford characters', () => {
  assert.match(
    formatInviteCode(generateInviteCode()),
    /^[0-9A-HJKMNP-TV-Z]{5}-[0-9A-HJKMNP-TV-Z]{5}$/,
  );
});

test('normalizeInviteCode ignores case and separators, and corrects look-alike letters', () => {
  assert.equal(normalizeInviteCode(' k7m4o – 9xwil '), 'K7M409XW11');
});
