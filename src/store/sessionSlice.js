import { createSlice, isFulfilled } from '@reduxjs/toolkit';

const USER_ENDPOINT_NAMES = ['getMe', 'updateProfile', 'updateSettings'];

function isUserResponse(action) {
  return isFulfilled(action) && USER_ENDPOINT_NAMES.includes(action.meta.arg?.endpointName);
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { token: null, user: null },
  reducers: {
    startSession: (state, { payload: { token, user } }) => ({ token, user }),
    endSession: () => ({ token: null, user: null }),
  },
  extraReducers: (builder) => {
    builder.addMatcher(isUserResponse, (state, { payload: user }) => {
      // A response can arrive after its account has signed out.
      if (user.id === state.user?.id) {
        state.user = user;
      }
    });
  },
  selectors: {
    selectToken: (state) => state.token,
    selectCurrentUser: (state) => state.user,
  },
});

export const { startSession, endSession } = sessionSlice.actions;
export const { selectToken, selectCurrentUser } = sessionSlice.selectors;
