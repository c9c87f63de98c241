import { createSlice } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isNetworkConnected: true, isServerReachable: true },
  reducers: {
    setNetworkConnected: (state, { payload: isConnected }) => {
      if (isConnected && !state.isNetworkConnected) {
        // Requests that failed without a network say nothing about the server.
        state.isServerReachable = true;
      }
      state.isNetworkConnected = isConnected;
    },
    setServerReachable: (state, { payload: isReachable }) => {
      state.isServerReachable = isReachable;
    },
  },
  selectors: {
    selectIsServerReachable: (state) => state.isServerReachable,
    selectIsOffline: (state) => !state.isNetworkConnected || !state.isServerReachable,
  },
});

export const { setNetworkConnected, setServerReachable } = connectivitySlice.actions;
export const { selectIsServerReachable, selectIsOffline } = connectivitySlice.selectors;
