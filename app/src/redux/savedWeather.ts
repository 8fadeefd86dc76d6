import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Weather} from '@vms/core/api/weather';
import type {Position} from '@vms/core/roadside/distance';

export interface LocalWeather {
  weather: Weather;
  cell: Position;
  /** Null for wherever the phone was. */
  homeLabel: string | null;
}

export const savedWeather = createSlice({
  name: 'savedWeather',
  initialState: {last: null as LocalWeather | null},
  reducers: {
    weatherRead(state, {payload}: PayloadAction<LocalWeather>) {
      state.last = payload;
    },
  },
});

export const {weatherRead} = savedWeather.actions;
