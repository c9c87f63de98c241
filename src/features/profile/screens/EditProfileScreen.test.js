import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createPage, createTestUser, renderWithProviders } from '../../../../test';
import { createTestCity } from '../../../../test/fixtures/players';
import { pressButton } from '../../../../test/userActions';
import { EditProfileScreen } from './EditProfileScreen';

const user = createTestUser({ availability: [{ day: 6, start: '10:00', end: '13:00' }] });

function renderEditor(options) {
  return renderWithProviders(<EditProfileScreen />, {
    user,
    responses: { updateProfile: user, listCities: createPage([createTestCity()]) },
    ...options,
  });
}

async function saveAndGetBody(server) {
  await pressButton('Save');
  await screen.findByText('Profile saved');
  return server.getRequests('updateProfile')[0].body;
}

test('saves the id of the chosen city suggestion', async () => {
  const { server } = await renderEditor({ params: { step: 'location' } });

  await userEvent.paste(screen.getByLabelText('City'), 'Tole');
  await pressButton('Toledo');

  expect(await saveAndGetBody(server)).toMatchObject({ city: 'Toledo', cityId: '2510409' });
});

test('merges a tapped period with the block that it touches', async () => {
  const { server } = await renderEditor({ params: { step: 'availability' } });

  await userEvent.press(screen.getByRole('checkbox', { name: 'Saturday afternoon' }));

  expect((await saveAndGetBody(server)).availability).toEqual([
    { day: 6, start: '10:00', end: '18:00' },
  ]);
});

test('marks a partly covered period as mixed', async () => {
  await renderEditor({ params: { step: 'availability' } });

  expect(screen.getByRole('checkbox', { name: 'Saturday morning' })).toBePartiallyChecked();
});

test('refuses an end before the start and advises the next day', async () => {
  await renderEditor({ params: { step: 'availability' } });
  await pressButton('Add exact times');
  await pressButton('Until');
  fireEvent(await screen.findByTestId('picker-wheel'), 'valueChange', '01:00', 1);
  await pressButton('Done');

  await pressButton('Use these times');

  expect(await screen.findByText(/add a time on the next day/)).toBeOnTheScreen();
});

test('returns to the step that has an invalid field', async () => {
  await renderEditor();
  await userEvent.clear(screen.getByLabelText('Your name'));
  await userEvent.press(screen.getByRole('tab', { name: 'Game' }));

  await pressButton('Save');

  expect(await screen.findByText('Enter the name that other players will see.')).toBeOnTheScreen();
});

test('keeps the input when saving fails offline', async () => {
  await renderEditor({ isOffline: true });
  await userEvent.paste(screen.getByLabelText('Your name'), 'Lu Ferrer');

  await pressButton('Save');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Lu Ferrer');
});
