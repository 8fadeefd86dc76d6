import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../Components/Card';
import EmptyState from '../../Components/EmptyState';
import LocationNotice from '../../Components/LocationNotice';
import Notice from '../../Components/Notice';
import Screen from '../../Components/Screen';
import SkeletonRows from '../../Components/SkeletonRows';
import {formatWhen} from '../../lib/dates';
import FullForecast from './components/FullForecast';
import HomeAreaRow from './components/HomeAreaRow';
import {useLocalWeather} from './useLocalWeather';

export default function WeatherScreen(): ReactElement {
  const {t} = useTranslation();
  const {location, shown, trouble, refresh} = useLocalWeather();
  const retry =
    trouble === 'unavailable'
      ? {label: t('common.try_again'), onPress: refresh}
      : undefined;

  return (
    <Screen title={t('weather.title')} onRefresh={refresh}>
      {shown && trouble && (
        <Notice
          tone="warning"
          title={t('weather.saved', {
            when: formatWhen(shown.weather.fetched_at),
          })}
          text={t('weather.saved_text')}
          action={retry}
        />
      )}
      {shown && <FullForecast shown={shown} />}
      {!shown && !trouble && <SkeletonRows />}
      {!shown && trouble && (
        <EmptyState
          icon="partly-sunny-outline"
          title={t(
            trouble === 'no_place' ? 'weather.no_place' : 'weather.unavailable',
          )}
          text={t(`weather.${trouble}_text`)}
          action={retry}
        />
      )}
      <Card flush>
        <HomeAreaRow />
      </Card>
      <LocationNotice location={location} text={t('weather.using_home')} />
    </Screen>
  );
}
