import { createSlice } from '@reduxjs/toolkit';

/** Settings of this phone. They outlive the session. A null `language` follows the system. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { language: null, appearance: 'system' },
  reducers: {
    setLanguage: (state, { payload: language }) => {
      state.language = language;
    },
    setAppearance: (state, { payload: appearance }) => {
      state.appearance = appearance;
    },
  },
  selectors: {
    selectLanguage: (state) => state.language,
    selectAppearance: (state) => state.appearance,
  },
});

export const { setLanguage, setAppearance } = preferencesSlice.actions;
export const { selectLanguage, selectAppearance } = preferencesSlice.selectors;
