import { createSlice } from '@reduxjs/toolkit';

export const theorySlice = createSlice({ name: 'theory', initialState: {}, reducers: {} });
