import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { renderWithProviders } from '../../../test';
import { setPendingLink } from '../../store/pendingLinkSlice';
import { Button, Sheet, useConfirmation } from '..';

function RemoveButton({ onAnswer }) {
  const requestConfirmation = useConfirmation();

  async function handlePress() {
    onAnswer(await requestConfirmation({ title: 'Remove Ana?', confirmLabel: 'Yes, remove' }));
  }

  return <Button label="Remove" onPress={handlePress} />;
}

test.each([
  ['Yes, remove', true],
  ['Cancel', false],
  ['Close', false],
])('"%s" resolves a confirmation to %s', async (buttonName, expectedAnswer) => {
  const onAnswer = jest.fn();
  await renderWithProviders(<RemoveButton onAnswer={onAnswer} />);

  await userEvent.press(screen.getByRole('button', { name: 'Remove' }));
  await userEvent.press(await screen.findByRole('button', { name: buttonName }));

  expect(onAnswer).toHaveBeenCalledWith(expectedAnswer);
});

test('an incoming link closes a sheet', async () => {
  const onClose = jest.fn();
  const { store } = await renderWithProviders(<Sheet isOpen title="Level" onClose={onClose} />);

  await act(async () => store.dispatch(setPendingLink('/m/match-1')));

  expect(onClose).toHaveBeenCalledTimes(1);
});

describe('on Android', () => {
  let replacedPlatform;
  let listenerSpy;

  beforeEach(() => {
    replacedPlatform = jest.replaceProperty(Platform, 'OS', 'android');
    listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  });

  afterEach(() => {
    replacedPlatform.restore();
    listenerSpy.mockRestore();
  });

  test('an open sheet hides the screen from TalkBack', async () => {
    await renderWithProviders(<RemoveButton onAnswer={jest.fn()} />);

    await userEvent.press(screen.getByRole('button', { name: 'Remove' }));

    expect(screen.queryByRole('button', { name: 'Remove' })).not.toBeOnTheScreen();
  });

  test('closing the sheet returns the screen to TalkBack', async () => {
    await renderWithProviders(<RemoveButton onAnswer={jest.fn()} />);
    await userEvent.press(screen.getByRole('button', { name: 'Remove' }));
    const [, handleBackPress] = listenerSpy.mock.lastCall;

    await act(async () => handleBackPress());

    expect(screen.getByRole('button', { name: 'Remove' })).toBeOnTheScreen();
  });

  test('the back button closes a sheet and not the screen', async () => {
    const onClose = jest.fn();
    await renderWithProviders(<Sheet isOpen title="Level" onClose={onClose} />);
    const [, handleBackPress] = listenerSpy.mock.calls[0];

    expect(handleBackPress()).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
