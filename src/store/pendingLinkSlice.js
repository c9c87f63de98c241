import { createSlice } from '@reduxjs/toolkit';

/** The app path to open as soon as a player with a profile is signed in. */
export const pendingLinkSlice = createSlice({
  name: 'pendingLink',
  initialState: { path: null },
  reducers: {
    setPendingLink: (state, { payload: path }) => ({ path }),
    clearPendingLink: () => ({ path: null }),
  },
  selectors: {
    selectPendingLink: (state) => state.path,
  },
});

export const { setPendingLink, clearPendingLink } = pendingLinkSlice.actions;
export const { selectPendingLink } = pendingLinkSlice.selectors;
