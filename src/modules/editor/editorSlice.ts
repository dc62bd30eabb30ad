import { createSlice } from '@reduxjs/toolkit';

export const editorSlice = createSlice({ name: 'editor', initialState: {}, reducers: {} });
