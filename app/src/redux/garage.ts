import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Reducer} from '@reduxjs/toolkit';
import {EMPTY_REPLICA, type Replica} from '@vms/core/garage/replica';
import type {ApiError} from '../service/apiError';
import {accountCleared} from './session';

export interface GarageState {
  replica: Replica;
}

export const replicaChanged = createAction<Replica>('garage/replicaChanged');

// A plain reducer: Immer would walk years of readings to freeze them.
const reducer: Reducer<GarageState> = (
  state = {replica: EMPTY_REPLICA},
  action,
) => (replicaChanged.match(action) ? {replica: action.payload} : state);

export const garage = {name: 'garage', reducer};

interface GarageActivity {
  /** Why the last sync failed, until one succeeds. */
  syncFailure: ApiError | null;
  /** The service that was just marked done, while its undo is on offer. */
  justDoneId: string | null;
}

const idle: GarageActivity = {syncFailure: null, justDoneId: null};

export const garageActivity = createSlice({
  name: 'garageActivity',
  initialState: idle,
  reducers: {
    syncEnded(state, {payload}: PayloadAction<ApiError | null>) {
      state.syncFailure = payload;
    },
    undoOffered(state, {payload}: PayloadAction<string | null>) {
      state.justDoneId = payload;
    },
  },
  extraReducers: builder => builder.addCase(accountCleared, () => idle),
});

export const {syncEnded, undoOffered} = garageActivity.actions;
