import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'celebratedTrophyCodes',
  initialState: [],
  reducers: {
    addCelebratedTrophy: (codes, { payload: code }) => [...codes, code],
  },
});

export const { addCelebratedTrophy } = slice.actions;
export const celebratedTrophiesReducer = slice.reducer;
export const selectCelebratedTrophyCodes = slice.selectSlice;
