import { extractInviteCode } from './extractInviteCode';

test.each([
  'K7M4Q9XW2T',
  ' k7m4q-9xw2t ',
  'K7M 4Q9 XW2T',
  'K7M4Q–9XW2T.',
  'https://volea.test/i/K7M4Q9XW2T?source=chat',
  'volea://c/K7M4Q9XW2T',
  'Invite code: K7M4Q-9XW2T',
  'MARIA-LUISA invites you to play tennis.\nAccept on Volea: https://volea.test/i/K7M4Q9XW2T',
])('extracts the code from %j', (text) => {
  expect(extractInviteCode(text)).toBe('K7M4Q9XW2T');
});

test.each(['', 'K7M4Q-9XW2', 'K7M4Q9XW2TT', 'https://volea.test/privacy'])(
  'returns null for %j',
  (text) => {
    expect(extractInviteCode(text)).toBeNull();
  },
);
