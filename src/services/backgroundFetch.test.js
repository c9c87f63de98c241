import BackgroundFetch from 'react-native-background-fetch';
import { backgroundFetch } from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

test('finishes the system task when the task rejects', async () => {
  BackgroundFetch.configure.mockResolvedValue(2);
  await backgroundFetch.start(() => Promise.reject(new Error('Network error')));
  const [, handleEvent] = BackgroundFetch.configure.mock.lastCall;

  await Promise.allSettled([handleEvent('failed-task')]);

  expect(BackgroundFetch.finish).toHaveBeenLastCalledWith('failed-task');
});

test('resolves to false when background refresh is disabled', async () => {
  BackgroundFetch.configure.mockRejectedValue({ code: 'configure', message: '1' });

  await expect(backgroundFetch.start(jest.fn())).resolves.toBe(false);
});

test('does not run the headless task for a timeout event', async () => {
  const task = jest.fn();
  backgroundFetch.registerHeadlessTask(task);
  const [handleEvent] = BackgroundFetch.registerHeadlessTask.mock.lastCall;

  await handleEvent({ taskId: 'expired-task', timeout: true });

  expect(task).not.toHaveBeenCalled();
});
