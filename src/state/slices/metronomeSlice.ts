import { createSlice } from '@reduxjs/toolkit';

export const metronomeSlice = createSlice({ name: 'metronome', initialState: {}, reducers: {} });
