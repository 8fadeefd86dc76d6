import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {User} from '@vms/core/api/accounts';

export interface SessionState {
  /** Whose data is on this phone. It outlasts an expired sign-in. */
  user: User | null;
  signedIn: boolean;
  /** The onboarding steps behind a new driver, or null when there is no onboarding to do. */
  onboarded: string[] | null;
}

/** Every persisted slice returns to its initial state on this action. */
export const accountCleared = createAction('session/accountCleared');

const initialState: SessionState = {
  user: null,
  signedIn: false,
  onboarded: null,
};

export const session = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(
      state,
      {payload}: PayloadAction<{user: User; isNewAccount?: boolean}>,
    ) {
      state.user = payload.user;
      state.signedIn = true;
      if (payload.isNewAccount && payload.user.role === 'driver')
        state.onboarded = [];
    },
    sessionExpired(state) {
      state.signedIn = false;
    },
    profileChanged(state, {payload}: PayloadAction<User>) {
      if (state.user?.id === payload.id) state.user = payload;
    },
    onboardingStepPassed(
      state,
      {payload}: PayloadAction<{id: string; isLast: boolean}>,
    ) {
      if (payload.isLast) state.onboarded = null;
      else state.onboarded?.push(payload.id);
    },
  },
});

export const {
  sessionStarted,
  sessionExpired,
  profileChanged,
  onboardingStepPassed,
} = session.actions;
