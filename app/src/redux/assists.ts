import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ActiveAssists, Assist} from '@vms/core/api/roadside';
import {isActive} from '@vms/core/roadside/states';

const initialState: ActiveAssists = {as_requester: null, as_helper: null};

/** What the server last said was active, so that it reopens after a restart with no signal. */
export const assists = createSlice({
  name: 'assists',
  initialState,
  reducers: {
    activeAssistsRead: (_state, {payload}: PayloadAction<ActiveAssists>) =>
      payload,
    assistChanged(state, {payload}: PayloadAction<Assist>) {
      const hasWithdrawn =
        payload.party === 'helper' && payload.state === 'open';
      state[`as_${payload.party}`] =
        isActive(payload.state) && !hasWithdrawn ? payload : null;
    },
  },
});

export const {activeAssistsRead, assistChanged} = assists.actions;
