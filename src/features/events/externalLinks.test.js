import { Linking } from 'react-native';
import { openMapsApp, parseHostname } from './externalLinks';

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

describe('openMapsApp', () => {
  it('escapes parentheses in the label', async () => {
    await openMapsApp({ lat: 40.4, lon: -3.7, label: 'Open (U14)' });

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('Open%20%28U14%29'));
  });
});
