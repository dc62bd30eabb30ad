import { createSlice } from '@reduxjs/toolkit';

export const practiceSlice = createSlice({ name: 'practice', initialState: {}, reducers: {} });
