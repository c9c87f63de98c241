import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { parseSignupUrl } from '../../src/features/events/signupUrl.js';

describe('parseSignupUrl', () => {
  const expectedUrlsByText = {
    'club.example/open': 'https://club.example/open',
    '  WWW.Club.Example/Open \n': 'https://www.club.example/Open',
    'club.example:8443/open': 'https://club.example:8443/open',
    'club.example/?next=https://a.example': 'https://club.example/?next=https://a.example',
    'Https://club.example/inscripción': 'https://club.example/inscripci%C3%B3n',
    'http://club.example/open': 'http://club.example/open',
  };
  for (const [text, expectedUrl] of Object.entries(expectedUrlsByText)) {
    it(`parses ${JSON.stringify(text)} as ${expectedUrl}`, () => {
      assert.equal(parseSignupUrl(text), expectedUrl);
    });
  }

  const invalidTexts = [
    'javascript:alert(1)',
    'java\tscript:alert(1)',
    'ftp://club.example/form',
    'mailto:desk@club.example',
    'tel:600123456',
    '600123456',
    '91.123.45.67',
    'desk@club.example',
    'https://club.example@other.example',
    'ask at the front desk',
    'https//club.example',
    'https://',
  ];
  for (const text of invalidTexts) {
    it(`returns null for ${JSON.stringify(text)}`, () => {
      assert.equal(parseSignupUrl(text), null);
    });
  }

  it('returns its own output unchanged', () => {
    const property = fc.property(fc.webUrl({ withQueryParameters: true }), (text) => {
      const url = parseSignupUrl(text);
      assert.equal(parseSignupUrl(url), url);
    });
    fc.assert(property, { seed: 5 });
  });
});
