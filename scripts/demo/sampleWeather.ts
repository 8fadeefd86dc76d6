import type {Sky} from '@vms/core/api/weather';
import {addDays, dayInZone} from '@vms/core/calendar';
import type {Clock} from '../../server/src/clock';
import type {WeatherSource} from '../../server/src/weather/source';

const DAYS: [sky: Sky, highF: number, rainPercent: number][] = [
  ['partly_cloudy', 68, 10],
  ['rain', 61, 80],
  ['overcast', 59, 30],
  ['clear', 66, 0],
  ['clear', 71, 0],
];

/** The same made-up forecast everywhere, which the app labels as a sample. */
export function sampleWeather(clock: Clock): WeatherSource {
  return {
    async forecast() {
      const today = dayInZone(clock.now(), 'UTC');
      return {
        is_sample: true,
        utc_offset_seconds: 0,
        current: {
          temperature_f: 64,
          feels_like_f: 63,
          wind_mph: 7,
          sky: 'partly_cloudy',
        },
        days: DAYS.map(([sky, high_f, precipitation_percent], offset) => ({
          day: addDays(today, offset),
          sky,
          high_f,
          low_f: high_f - 17,
          precipitation_percent,
          precipitation_in: sky === 'rain' ? 0.4 : 0,
          wind_mph: 9,
        })),
      };
    },
  };
}
