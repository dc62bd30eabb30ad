import { createSlice } from '@reduxjs/toolkit';

export const playSlice = createSlice({ name: 'play', initialState: {}, reducers: {} });
