import {skipToken} from '@reduxjs/toolkit/query';
import {readWeather, WEATHER_CELLS_PER_DEGREE} from '@vms/core/api/weather';
import {comingDays} from '@vms/core/weather';
import {MINUTE_MS} from '@vms/core/duration';
import {
  milesBetween,
  snapped,
  type Position,
} from '@vms/core/roadside/distance';
import {useEffect} from 'react';
import {useLocation, type PhoneLocation} from '../../hooks/useLocation';
import {useOffline} from '../../hooks/useOffline';
import {useUser} from '../../hooks/useUser';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {weatherRead, type LocalWeather} from '../../redux/savedWeather';
import {defineQuery} from '../../service/api';

const useWeather = defineQuery(readWeather).useQuery;

const POLL_MS = 15 * MINUTE_MS;
const SAME_WEATHER_MILES = 25;

export interface WeatherView {
  location: PhoneLocation;
  shown?: LocalWeather;
  /** Why nothing newer than `shown`, or nothing at all, can be had. */
  trouble?: 'no_place' | 'offline' | 'unavailable';
  refresh(): unknown;
}

/** A saved forecast is no use once its days are over, or somewhere else. */
function stillApplies(saved: LocalWeather, cell?: Position): boolean {
  return (
    comingDays(saved.weather, new Date()).length > 0 &&
    (!cell || milesBetween(saved.cell, cell) <= SAME_WEATHER_MILES)
  );
}

/** The weather where the phone is, or else at the home area. The last one is kept on the phone. */
export function useLocalWeather(): WeatherView {
  const dispatch = useAppDispatch();
  const offline = useOffline();
  const location = useLocation({precise: false});
  const {home_area} = useUser();
  const saved = useAppSelector(state => state.savedWeather.last);

  const home = location.problem && home_area;
  const homeLabel = home?.label ?? null;
  const place = location.position ?? home;
  // Only the coarse cell leaves the phone.
  const cell = place ? snapped(place, WEATHER_CELLS_PER_DEGREE) : undefined;
  const {
    currentData: weather,
    originalArgs,
    error,
    refetch,
  } = useWeather(cell ? {query: cell} : skipToken, {
    pollingInterval: POLL_MS,
    skipPollingIfUnfocused: true,
  });

  const askedCell = originalArgs?.query;
  useEffect(() => {
    if (weather && askedCell)
      dispatch(weatherRead({weather, cell: askedCell, homeLabel}));
  }, [dispatch, weather, askedCell, homeLabel]);

  const kept = saved && stillApplies(saved, cell) ? saved : undefined;
  const view = {location, refresh: () => cell && refetch()};
  if (location.problem && !home) {
    const shown = location.problem === 'denied' ? undefined : kept;
    return {...view, shown, trouble: 'no_place'};
  }
  return {
    ...view,
    shown: weather && cell ? {weather, cell, homeLabel} : kept,
    trouble: offline ? 'offline' : error ? 'unavailable' : undefined,
  };
}
