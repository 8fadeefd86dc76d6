import type {Forecast} from '@vms/core/api/weather';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Pill from '../../../Components/Pill';
import Row from '../../../Components/Row';
import {flagTexts} from '../labels';

export default function WeatherFlags({
  forecast,
  most,
}: {
  forecast: Forecast;
  most?: number;
}): ReactElement | null {
  const {t} = useTranslation();
  const flags = flagTexts(forecast).slice(0, most);
  if (flags.length === 0 && !forecast.is_sample) return null;
  return (
    <Row wrap gap={6}>
      {forecast.is_sample && <Pill tone="violet" label={t('weather.sample')} />}
      {flags.map(flag => (
        <Pill key={flag} tone="warning" label={flag} />
      ))}
    </Row>
  );
}
