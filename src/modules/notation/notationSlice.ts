import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The pasted text lives in the store, so that leaving the screen does not lose it. */
export const notationSlice = createSlice({
  name: 'notation',
  initialState: { pastedText: '' },
  reducers: {
    pastedTextChanged(state, action: PayloadAction<string>) {
      state.pastedText = action.payload;
    },
  },
});

export const { pastedTextChanged } = notationSlice.actions;
