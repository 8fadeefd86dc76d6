import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface TopUpAttempt {
  idempotencyKey: string;
  amountCents: number;
  startedAt: number;
}

/** The one top-up whose outcome is not known yet. */
export const topUpAttempt = createSlice({
  name: 'topUpAttempt',
  initialState: {open: null as TopUpAttempt | null},
  reducers: {
    topUpStarted(state, {payload}: PayloadAction<TopUpAttempt>) {
      state.open = payload;
    },
    topUpClosed(state) {
      state.open = null;
    },
  },
});

export const {topUpStarted, topUpClosed} = topUpAttempt.actions;
