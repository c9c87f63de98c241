import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderWithProviders } from '../../../../test';
import { AboutScreen } from './AboutScreen';

test.each([
  ['Terms of use', 'https://volea.test/terms?lang=en', 'en'],
  ['Privacidad', 'https://volea.test/privacy?lang=es', 'es'],
  ['Contact us', 'mailto:team@volea.test', 'en'],
  ['GeoNames, CC BY 4.0', 'https://www.geonames.org', 'en'],
])('"%s" opens %s', async (text, expectedUrl, language) => {
  await renderWithProviders(<AboutScreen />, {
    language,
    responses: { getContact: { email: 'team@volea.test' } },
  });

  await userEvent.press(await screen.findByText(text));

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
