import { createSlice } from '@reduxjs/toolkit';

export const voiceSlice = createSlice({ name: 'voice', initialState: {}, reducers: {} });
