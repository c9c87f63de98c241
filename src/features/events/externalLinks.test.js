import { parseHostname } from './externalLinks';

describe('parseHostname', () => {
  it.each([
    'https://club.example',
    'https://club.example:8443/open?a=1',
    'https://club.example/@bank.example',
    'https://bank.example@club.example/open',
  ])('returns club.example for %s', (url) => {
    expect(parseHostname(url)).toBe('club.example');
  });
});
