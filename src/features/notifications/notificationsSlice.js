import { createSlice } from '@reduxjs/toolkit';

const MAX_RECORDED_ID_COUNT = 200;

function appendId(ids, id) {
  return ids.includes(id) ? ids : [...ids, id].slice(-MAX_RECORDED_ID_COUNT);
}

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: { displayedIds: [], pressedIds: [], hasRequestedPermission: false },
  reducers: {
    markNotificationDisplayed: (state, { payload: id }) => {
      state.displayedIds = appendId(state.displayedIds, id);
    },
    markNotificationPressed: (state, { payload: id }) => {
      state.pressedIds = appendId(state.pressedIds, id);
    },
    markPermissionRequested: (state) => {
      state.hasRequestedPermission = true;
    },
  },
  selectors: {
    selectIsDisplayed: (state, id) => state.displayedIds.includes(id),
    selectIsPressed: (state, id) => state.pressedIds.includes(id),
    selectHasRequestedPermission: (state) => state.hasRequestedPermission,
  },
});

export const { markNotificationDisplayed, markNotificationPressed, markPermissionRequested } =
  notificationsSlice.actions;
export const { selectIsDisplayed, selectIsPressed, selectHasRequestedPermission } =
  notificationsSlice.selectors;
