import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import SectionTitle from '../../Components/SectionTitle';
import GetHelpCard from '../Help/components/GetHelpCard';
import WeatherCard from '../Weather/components/WeatherCard';

export default function OnTheRoad(): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <SectionTitle title={t('common.on_the_road')} />
      <WeatherCard />
      <GetHelpCard />
    </>
  );
}
