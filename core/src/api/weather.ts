import Joi from 'joi';
import type {Day} from '../calendar';
import type {Position} from '../roadside/distance';
import {endpoint} from './endpoint';
import {
  day,
  instant,
  integer,
  latitude,
  listOf,
  longitude,
  oneOf,
  shape,
} from './fields';
import {refusalKinds} from './refusals';

export const FORECAST_DAYS = 5;
/** Weather is asked for, and cached, by tenths of a degree. */
export const WEATHER_CELLS_PER_DEGREE = 10;

export const SKIES = [
  'clear',
  'partly_cloudy',
  'overcast',
  'fog',
  'drizzle',
  'rain',
  'freezing_rain',
  'snow',
  'thunderstorm',
] as const;
export type Sky = (typeof SKIES)[number];

export const weatherRefusals = refusalKinds({
  weather_unavailable: {status: 424, message: 'Weather unavailable'},
});

/** Here and in a day, null means that the source did not know. */
export interface CurrentWeather {
  temperature_f: number;
  feels_like_f: number | null;
  wind_mph: number | null;
  sky: Sky | null;
}

export interface WeatherDay {
  day: Day;
  sky: Sky | null;
  high_f: number | null;
  low_f: number | null;
  precipitation_percent: number | null;
  precipitation_in: number | null;
  wind_mph: number | null;
}

export interface Forecast {
  current: CurrentWeather;
  /** From today, in the place's own time. */
  days: WeatherDay[];
  utc_offset_seconds: number;
  /** Made up for a demonstration, and labelled so wherever it is shown. */
  is_sample: boolean;
}

export interface Weather extends Forecast {
  fetched_at: string;
}

const reading = Joi.number().allow(null);
const sky = oneOf(SKIES).allow(null);

export const readWeather = endpoint({
  method: 'GET',
  path: '/weather',
  access: 'account',
  summary: 'Current conditions and a 5-day forecast',
  query: shape<Position>({lat: latitude, lon: longitude}),
  reply: shape<Weather>({
    current: shape<CurrentWeather>({
      temperature_f: Joi.number(),
      feels_like_f: reading,
      wind_mph: reading,
      sky,
    }),
    days: listOf(
      shape<WeatherDay>({
        day,
        sky,
        high_f: reading,
        low_f: reading,
        precipitation_percent: reading,
        precipitation_in: reading,
        wind_mph: reading,
      }),
    ).max(FORECAST_DAYS),
    utc_offset_seconds: integer,
    is_sample: Joi.boolean(),
    fetched_at: instant,
  }),
  refusals: [weatherRefusals.weather_unavailable],
});
