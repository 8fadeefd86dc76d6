import {comingDays} from '@vms/core/weather';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Column from '../../../Components/Column';
import Group from '../../../Components/Group';
import HeroCard from '../../../Components/HeroCard';
import Icon from '../../../Components/Icon';
import ListRow from '../../../Components/ListRow';
import Row from '../../../Components/Row';
import StatTile from '../../../Components/StatTile';
import Text from '../../../Components/Text';
import {formatWhen} from '../../../lib/dates';
import type {LocalWeather} from '../../../redux/savedWeather';
import {dayName, measure, placeName, skyIcon, skyName} from '../labels';
import WeatherCredit from './WeatherCredit';
import WeatherFlags from './WeatherFlags';

export default function FullForecast({
  shown,
}: {
  shown: LocalWeather;
}): ReactElement {
  const {t} = useTranslation();
  const {weather} = shown;
  const {sky, temperature_f, feels_like_f, wind_mph} = weather.current;
  return (
    <>
      <HeroCard>
        <Text variant="rowTitle" color="onHero">
          {placeName(shown)}
        </Text>
        <Row>
          <Column fill gap={0}>
            <Text variant="balance" color="onHero">
              {measure('fahrenheit', temperature_f)}
            </Text>
            <Text variant="strong" color="onHero">
              {skyName(sky)}
            </Text>
          </Column>
          <Icon name={skyIcon(sky)} size={56} color="onHero" />
        </Row>
        <Text variant="caption" color="onHero">
          {t('weather.updated', {when: formatWhen(weather.fetched_at)})}
        </Text>
      </HeroCard>
      <WeatherFlags forecast={weather} />
      <Row align="stretch">
        <StatTile
          label={t('weather.feels_like')}
          value={measure('fahrenheit', feels_like_f)}
        />
        <StatTile label={t('weather.wind')} value={measure('mph', wind_mph)} />
      </Row>
      <Group title={t('weather.forecast')}>
        {comingDays(weather, new Date()).map(day => (
          <ListRow
            key={day.day}
            icon={skyIcon(day.sky)}
            title={dayName(day.day, day.days_ahead)}
            subtitle={[
              skyName(day.sky),
              day.precipitation_percent &&
                t('weather.chance', {percent: day.precipitation_percent}),
            ]
              .filter(Boolean)
              .join('\n')}
            value={t('weather.high_low', {
              high: measure('degrees', day.high_f),
              low: measure('degrees', day.low_f),
            })}
          />
        ))}
      </Group>
      <WeatherCredit forecast={weather} />
    </>
  );
}
