import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../test';
import { pressButton } from '../../../../test/userActions';
import { selectToken } from '../../../store/sessionSlice';
import { DeleteAccountScreen } from './DeleteAccountScreen';

test('"Keep my account" deletes nothing', async () => {
  const { server } = await renderWithProviders(<DeleteAccountScreen />);

  await pressButton('Delete my account');
  await pressButton('Keep my account');

  expect(server.getRequests('deleteAccount')).toEqual([]);
});

test('a deletion that fails offline keeps the session', async () => {
  const { server, store } = await renderWithProviders(<DeleteAccountScreen />);
  server.setOffline(true);

  await pressButton('Delete my account');
  await pressButton('Delete for good');

  await screen.findByText("You're offline");
  expect(selectToken(store.getState())).toEqual(expect.any(String));
});
