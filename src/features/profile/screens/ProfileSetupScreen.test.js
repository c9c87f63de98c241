import { screen, userEvent } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { createPage, createTestUser, renderWithProviders } from '../../../../test';
import { createTestCity } from '../../../../test/fixtures/players';
import { pressButton } from '../../../../test/userActions';
import { ProfileSetupScreen } from './ProfileSetupScreen';

const newUser = createTestUser({
  hasProfile: false,
  displayName: null,
  city: null,
  cityId: null,
  availability: [],
});

function renderSetup(cities = [], { isKeyboardVisible = false } = {}) {
  useKeyboardState.mockImplementation((selectValue) =>
    selectValue({ isVisible: isKeyboardVisible, height: 0 }),
  );
  return renderWithProviders(<ProfileSetupScreen />, {
    user: newUser,
    responses: { listCities: createPage(cities) },
  });
}

async function typeCity(text) {
  await userEvent.paste(screen.getByLabelText('Your name'), 'Ana Soler');
  await pressButton('Next');
  await userEvent.paste(await screen.findByLabelText('City'), text);
}

test('asks for a name before leaving the first step', async () => {
  await renderSetup();

  await pressButton('Next');

  expect(await screen.findByText('Enter the name that other players will see.')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Step 1 of 4' })).toBeOnTheScreen();
});

test('keeps the name after going back a step', async () => {
  await renderSetup();
  await typeCity('');

  await pressButton('Back');

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Ana Soler');
});

test('shows the city and country that the typed text resolves to', async () => {
  await renderSetup([createTestCity({ isExactMatch: true })]);

  await typeCity(' toledo');

  expect(await screen.findByText('Toledo, Spain')).toBeOnTheScreen();
});

test('advises the nearest larger town when there is no suggestion', async () => {
  await renderSetup();

  await typeCity('Villarriba');

  expect(await screen.findByText(/choose the nearest larger town/)).toBeOnTheScreen();
});

test('asks before continuing with a partly typed city', async () => {
  await renderSetup([createTestCity()]);
  await typeCity('Tole');

  await pressButton('Next');

  expect(await screen.findByText("We can't find “Tole”")).toBeOnTheScreen();
});

test('hides the cover while the keyboard is open on the city step', async () => {
  await renderSetup([], { isKeyboardVisible: true });

  await typeCity('Tole');

  expect(screen.queryByRole('heading', { name: 'Where do you play?' })).toBeNull();
});
