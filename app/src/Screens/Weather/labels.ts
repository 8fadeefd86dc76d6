import type {Forecast, Sky} from '@vms/core/api/weather';
import type {Day} from '@vms/core/calendar';
import {weatherFlags} from '@vms/core/weather';
import moment from 'moment';
import type {IconName} from '../../Components/Icon';
import {t} from '../../i18n';
import type {LocalWeather} from '../../redux/savedWeather';

const SKY_ICONS: Record<Sky, IconName> = {
  clear: 'sunny-outline',
  partly_cloudy: 'partly-sunny-outline',
  overcast: 'cloudy-outline',
  fog: 'cloud-outline',
  drizzle: 'rainy-outline',
  rain: 'rainy-outline',
  freezing_rain: 'snow-outline',
  snow: 'snow-outline',
  thunderstorm: 'thunderstorm-outline',
};
const NEAR_DAYS = ['today', 'tomorrow'] as const;

export const skyIcon = (sky: Sky | null): IconName =>
  sky ? SKY_ICONS[sky] : 'thermometer-outline';

export const skyName = (sky: Sky | null): string | null =>
  sky && t(`weather.sky_${sky}`);

export function measure(
  unit: 'degrees' | 'fahrenheit' | 'mph',
  value: number | null,
): string {
  return value === null
    ? t('weather.unknown')
    : t(`weather.${unit}`, {value: Math.round(value)});
}

export const placeName = ({homeLabel: label}: LocalWeather): string =>
  label ? t('weather.home', {label}) : t('weather.here');

export function dayName(day: Day, daysAhead: number): string {
  const near = NEAR_DAYS[daysAhead];
  return near ? t(`weather.${near}`) : moment(day).format('dddd');
}

/** Such as "Rain likely tomorrow". */
export function flagTexts(forecast: Forecast): string[] {
  return weatherFlags(forecast, new Date()).map(({kind, day, days_ahead}) =>
    t(`weather.flag_${kind}`, {
      when: t(`weather.when_${NEAR_DAYS[days_ahead] ?? 'on'}`, {
        weekday: dayName(day, days_ahead),
      }),
    }),
  );
}
