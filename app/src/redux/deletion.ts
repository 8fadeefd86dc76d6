import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DeletionOutcome} from '@vms/core/api/deletion';

interface AttemptState {
  /** This phone asked for the account to be deleted, and has had no answer. */
  isOpen: boolean;
  isSending: boolean;
}

export const deletionAttempt = createSlice({
  name: 'deletionAttempt',
  initialState: {isOpen: false, isSending: false} as AttemptState,
  reducers: {
    deletionAsked: () => ({isOpen: true, isSending: true}),
    deletionUnanswered: () => ({isOpen: true, isSending: false}),
    deletionDropped: () => ({isOpen: false, isSending: false}),
  },
});

export const {deletionAsked, deletionUnanswered, deletionDropped} =
  deletionAttempt.actions;

/** In memory only, so that it outlasts the clearing of the phone and leaves nothing on it. */
export const farewell = createSlice({
  name: 'farewell',
  initialState: {outcome: null as DeletionOutcome | null},
  reducers: {
    accountDeleted: (_state, {payload}: PayloadAction<DeletionOutcome>) => ({
      outcome: payload,
    }),
    farewellRead: () => ({outcome: null}),
  },
});

export const {accountDeleted, farewellRead} = farewell.actions;
