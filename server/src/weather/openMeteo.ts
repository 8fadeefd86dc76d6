import {day, integer, listOf, shape} from '@vms/core/api/fields';
import {
  FORECAST_DAYS,
  SKIES,
  type Forecast,
  type Sky,
} from '@vms/core/api/weather';
import Joi from 'joi';
import {lookUp} from '../lib/lookUp';
import type {WeatherSource} from './source';

const WMO_CODES: Record<Sky, number[]> = {
  clear: [0, 1],
  partly_cloudy: [2],
  overcast: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55],
  rain: [61, 63, 65, 80, 81, 82],
  freezing_rain: [56, 57, 66, 67],
  snow: [71, 73, 75, 77, 85, 86],
  thunderstorm: [95, 96, 99],
};

const CURRENT = [
  'apparent_temperature',
  'weather_code',
  'wind_speed_10m',
] as const;
const DAILY = [
  'weather_code',
  'temperature_2m_max',
  'temperature_2m_min',
  'precipitation_probability_max',
  'precipitation_sum',
  'wind_speed_10m_max',
] as const;

type Reading = number | null;

interface Answer {
  utc_offset_seconds: number;
  current_units: {temperature_2m: '°F'};
  current: {time: string; temperature_2m: number} & Partial<
    Record<(typeof CURRENT)[number], Reading>
  >;
  daily: {time: string[]} & Partial<Record<(typeof DAILY)[number], Reading[]>>;
}

const reading = Joi.number().allow(null);
const each = (names: readonly string[], schema: Joi.Schema) =>
  Object.fromEntries(names.map(name => [name, schema]));

// An instance with no data answers 200 with nulls, so the current temperature is required.
const answer = shape<Answer>({
  utc_offset_seconds: integer,
  current_units: shape({temperature_2m: Joi.valid('°F')}),
  current: shape({time: Joi.string(), temperature_2m: Joi.number()}).keys(
    each(CURRENT, reading),
  ),
  daily: shape({time: listOf(day)}).keys(each(DAILY, listOf(reading))),
});

const skyOf = (code: Reading | undefined): Sky | null =>
  SKIES.find(sky => WMO_CODES[sky].some(known => known === code)) ?? null;

function toForecast({current, daily, utc_offset_seconds}: Answer): Forecast {
  const today = current.time.slice(0, 10);
  const days = daily.time.map((date, index) => ({
    day: date,
    sky: skyOf(daily.weather_code?.[index]),
    high_f: daily.temperature_2m_max?.[index] ?? null,
    low_f: daily.temperature_2m_min?.[index] ?? null,
    precipitation_percent: daily.precipitation_probability_max?.[index] ?? null,
    precipitation_in: daily.precipitation_sum?.[index] ?? null,
    wind_mph: daily.wind_speed_10m_max?.[index] ?? null,
  }));
  return {
    current: {
      temperature_f: current.temperature_2m,
      feels_like_f: current.apparent_temperature ?? null,
      wind_mph: current.wind_speed_10m ?? null,
      sky: skyOf(current.weather_code),
    },
    days: days.filter(({day: date}) => date >= today).slice(0, FORECAST_DAYS),
    utc_offset_seconds,
    is_sample: false,
  };
}

export function openMeteo(baseUrl: string): WeatherSource {
  return {
    async forecast({lat, lon}) {
      const query = {
        latitude: String(lat),
        longitude: String(lon),
        current: ['temperature_2m', ...CURRENT].join(),
        daily: DAILY.join(),
        temperature_unit: 'fahrenheit',
        wind_speed_unit: 'mph',
        precipitation_unit: 'inch',
        timezone: 'auto',
        forecast_days: String(FORECAST_DAYS),
      };
      return toForecast(await lookUp(`${baseUrl}/v1/forecast`, query, answer));
    },
  };
}
