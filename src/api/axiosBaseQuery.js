import axios, { AxiosError } from 'axios';
import { selectIsServerReachable, setServerReachable } from '../store/connectivitySlice';
import { endSession, selectToken } from '../store/sessionSlice';

const REQUEST_TIMEOUT_MS = 15_000;
// The XHR adapter reports a timeout as ECONNABORTED, the fetch adapter as ETIMEDOUT.
const TIMEOUT_ERROR_CODES = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

function convertToApiError({ response, code }) {
  if (!response) {
    return { code: TIMEOUT_ERROR_CODES.includes(code) ? 'TIMEOUT' : 'OFFLINE' };
  }
  // A proxy in front of the server may answer with a body that is not problem JSON.
  const problem = response.data?.code ? response.data : { code: 'UNEXPECTED_RESPONSE' };
  return { ...problem, status: response.status };
}

function recordServerReachability({ dispatch, getState }, isReachable) {
  if (selectIsServerReachable(getState()) !== isReachable) {
    dispatch(setServerReachable(isReachable));
  }
}

/**
 * RTK Query base query. An error is the server's problem JSON, or `{ code: 'OFFLINE' }` or
 * `{ code: 'TIMEOUT' }` when no response arrived.
 */
export async function axiosBaseQuery({ url, method = 'GET', params, body, headers }, queryApi) {
  const { dispatch, getState, extra } = queryApi;
  const token = selectToken(getState());
  try {
    const response = await axios.request({
      baseURL: extra.services.apiUrl,
      url,
      method,
      params,
      data: body,
      headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
      timeout: REQUEST_TIMEOUT_MS,
    });
    recordServerReachability(queryApi, true);
    return { data: response.data };
  } catch (requestError) {
    const error = convertToApiError(requestError);
    if (error.code !== 'TIMEOUT') {
      recordServerReachability(queryApi, error.code !== 'OFFLINE');
    }
    // A late 401 for a previous session's token must not end the current session.
    if (error.status === 401 && token && token === selectToken(getState())) {
      dispatch(endSession());
    }
    return { error };
  }
}
