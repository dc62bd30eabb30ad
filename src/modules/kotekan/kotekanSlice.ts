import { createSlice } from '@reduxjs/toolkit';

export const kotekanSlice = createSlice({ name: 'kotekan', initialState: {}, reducers: {} });
