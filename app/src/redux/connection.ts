import {createSlice} from '@reduxjs/toolkit';

export const connection = createSlice({
  name: 'connection',
  initialState: {offline: false},
  reducers: {
    connectionLost: () => ({offline: true}),
    connectionRestored: () => ({offline: false}),
  },
});

export const {connectionLost, connectionRestored} = connection.actions;
