import { screen, userEvent } from '@testing-library/react-native';

import { createTestUser, renderWithProviders } from '../../../../test';
import { MyProfileScreen } from './MyProfileScreen';

test.each([
  ['Edit profile', 'EditProfile'],
  ['Stats', 'Stats'],
  ['Results', 'ResultsGrid'],
  ['Trophies & prizes', 'Trophies'],
  ['Friends', 'Friends'],
  ['Settings', 'Settings'],
])('"%s" opens the %s route', async (buttonName, expectedRouteName) => {
  const { getCurrentRoute } = await renderWithProviders(<MyProfileScreen />);

  await userEvent.press(screen.getByRole('button', { name: buttonName }));

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});

test.each([
  ['no coordinates', { lat: null, lon: null }, 'Choose a city', 'location'],
  ['no availability', { availability: [] }, 'Add my times', 'availability'],
])(
  'a profile with %s links to the step that completes it',
  async (_, overrides, buttonName, expectedStep) => {
    const { getCurrentRoute } = await renderWithProviders(<MyProfileScreen />, {
      user: createTestUser(overrides),
    });

    await userEvent.press(screen.getByRole('button', { name: buttonName }));

    expect(getCurrentRoute()).toMatchObject({
      name: 'EditProfile',
      params: { step: expectedStep },
    });
  },
);
