import {useNavigation} from '@react-navigation/native';
import type {IntervalStatus} from '@vms/core/garage/due';
import type {VehicleData} from '@vms/core/garage/records';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import PromptCard from '../../../Components/PromptCard';
import SectionTitle from '../../../Components/SectionTitle';
import {useShortList} from '../useShortList';
import IntervalCard from './IntervalCard';

interface Props {
  vehicle: VehicleData;
  /** Most urgent first. */
  intervals: IntervalStatus[];
}

export default function IntervalsSection({
  vehicle,
  intervals,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const vehicleId = vehicle.record.id;
  const {shown, showMore} = useShortList(intervals);

  return (
    <>
      <SectionTitle
        title={t('intervals.title')}
        action={{
          label: t('intervals.add'),
          onPress: () => navigation.navigate('IntervalForm', {vehicleId}),
        }}
      />
      {intervals.length === 0 && (
        <PromptCard
          icon="construct-outline"
          title={t('intervals.none')}
          text={t('intervals.none_text')}
          action={{
            label: t('intervals.choose'),
            onPress: () => navigation.navigate('Presets', {vehicleId}),
          }}
        />
      )}
      {shown.map(status => (
        <IntervalCard key={status.id} status={status} log={vehicle.months} />
      ))}
      {showMore}
    </>
  );
}
