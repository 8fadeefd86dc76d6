import type {Forecast, WeatherDay} from './api/weather';
import {daysBetween, type Day} from './calendar';
import {later, SECOND_MS} from './duration';

const LIKELY_PERCENT = 50;
const FREEZING_F = 32;
const HOT_F = 100;
const WINDY_MPH = 30;

export type FlagKind =
  | 'freezing_rain'
  | 'snow'
  | 'thunderstorm'
  | 'rain'
  | 'fog'
  | 'wind'
  | 'frost'
  | 'heat';

export interface ComingDay extends WeatherDay {
  /** 0 is today where the forecast is for. */
  days_ahead: number;
}

export interface WeatherFlag {
  kind: FlagKind;
  day: Day;
  days_ahead: number;
}

/** A saved forecast is read later, so "today" is worked out at each reading. */
export function comingDays(
  {days, utc_offset_seconds}: Forecast,
  now: Date,
): ComingDay[] {
  const today = later(now, utc_offset_seconds * SECOND_MS)
    .toISOString()
    .slice(0, 10);
  return days
    .map(day => ({...day, days_ahead: daysBetween(today, day.day)}))
    .filter(({days_ahead}) => days_ahead >= 0);
}

// The chance covers every kind of precipitation, so the sky says which kind.
function skyFlag({sky, precipitation_percent}: WeatherDay): FlagKind | null {
  if (sky === 'fog') return sky;
  const isLikely =
    precipitation_percent === null || precipitation_percent >= LIKELY_PERCENT;
  if (!isLikely) return null;
  if (sky === 'rain' || sky === 'drizzle') return 'rain';
  return sky === 'freezing_rain' || sky === 'snow' || sky === 'thunderstorm'
    ? sky
    : null;
}

function flagsOn(day: WeatherDay): FlagKind[] {
  const {wind_mph, low_f, high_f} = day;
  const kinds: (FlagKind | null)[] = [
    skyFlag(day),
    wind_mph !== null && wind_mph >= WINDY_MPH ? 'wind' : null,
    low_f !== null && low_f <= FREEZING_F ? 'frost' : null,
    high_f !== null && high_f >= HOT_F ? 'heat' : null,
  ];
  return kinds.filter(kind => kind !== null);
}

/** What a driver should plan around: each kind once, on its first day, soonest first. */
export function weatherFlags(forecast: Forecast, now: Date): WeatherFlag[] {
  return comingDays(forecast, now)
    .flatMap(coming => {
      const {day, days_ahead} = coming;
      return flagsOn(coming).map(kind => ({kind, day, days_ahead}));
    })
    .filter(
      (flag, index, all) =>
        all.findIndex(({kind}) => kind === flag.kind) === index,
    );
}
