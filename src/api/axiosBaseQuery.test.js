import axios, { AxiosError } from 'axios';
import { createProblemResponse, createTestEnvironment, createTestUser } from '../../test';
import { selectIsOffline } from '../store/connectivitySlice';
import { selectToken, startSession } from '../store/sessionSlice';
import { api } from '.';

function requestMe(store) {
  return store.dispatch(api.endpoints.getMe.initiate(undefined, { forceRefetch: true }));
}

test('sends the session token as a bearer header', async () => {
  const { store, server } = await createTestEnvironment();
  await requestMe(store);
  expect(server.getRequests('getMe')[0].headers.Authorization).toBe('Bearer test-token');
});

test('sends requests with a 15 s timeout', async () => {
  const { store, server } = await createTestEnvironment();
  axios.defaults.adapter = jest.fn(server.handleAxiosRequest);
  await requestMe(store);
  expect(axios.defaults.adapter).toHaveBeenCalledWith(expect.objectContaining({ timeout: 15_000 }));
});

test('returns the problem JSON as the error', async () => {
  const getMe = createProblemResponse(422, 'INVALID_SCORE', { setIndex: 1 });
  const { store } = await createTestEnvironment({ responses: { getMe } });
  const { error } = await requestMe(store);
  expect(error).toMatchObject({ status: 422, code: 'INVALID_SCORE', setIndex: 1 });
});

test.each(['ECONNABORTED', 'ETIMEDOUT'])('reports %s as TIMEOUT', async (axiosCode) => {
  const getMe = () => Promise.reject(new AxiosError('timeout exceeded', axiosCode));
  const { store } = await createTestEnvironment({ responses: { getMe } });
  const { error } = await requestMe(store);
  expect(error).toEqual({ code: 'TIMEOUT' });
});

test('enters the offline state when the server is unreachable', async () => {
  const { store, server } = await createTestEnvironment();
  server.setOffline(true);
  await requestMe(store);
  expect(selectIsOffline(store.getState())).toBe(true);
});

test('leaves the offline state on the next response', async () => {
  const { store, server } = await createTestEnvironment({ isOffline: true });
  server.setOffline(false);
  await requestMe(store);
  expect(selectIsOffline(store.getState())).toBe(false);
});

test('ends the session on a 401', async () => {
  const getMe = createProblemResponse(401, 'UNAUTHENTICATED');
  const { store } = await createTestEnvironment({ responses: { getMe } });
  await requestMe(store);
  expect(selectToken(store.getState())).toBeNull();
});

test.each([403, 429, 500, 503])('keeps the session on a %i', async (status) => {
  const getMe = createProblemResponse(status, 'ANY_CODE');
  const { store } = await createTestEnvironment({ responses: { getMe } });
  await requestMe(store);
  expect(selectToken(store.getState())).toBe('test-token');
});

test('keeps a new session when a request of the previous one returns 401', async () => {
  const { store, server } = await createTestEnvironment();
  server.setResponse('getMe', () => {
    store.dispatch(startSession({ token: 'new-token', user: createTestUser() }));
    return createProblemResponse(401, 'UNAUTHENTICATED');
  });
  await requestMe(store);
  expect(selectToken(store.getState())).toBe('new-token');
});
