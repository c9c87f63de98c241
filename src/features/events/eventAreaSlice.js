import { createSlice } from '@reduxjs/toolkit';

/** A null `tripCity` or `km` stands for the profile's city or radius. */
const eventAreaSlice = createSlice({
  name: 'eventArea',
  initialState: { tripCity: null, km: null },
  reducers: {
    setTripCity: (_state, { payload }) => ({ tripCity: payload, km: null }),
    setDistanceKm: (state, { payload }) => ({ ...state, km: payload }),
  },
});

export const { setDistanceKm, setTripCity } = eventAreaSlice.actions;
export const eventAreaReducer = eventAreaSlice.reducer;
