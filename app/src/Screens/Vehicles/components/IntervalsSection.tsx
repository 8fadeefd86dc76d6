import {useNavigation} from '@react-navigation/native';
import type {IntervalStatus} from '@vms/core/garage/due';
import type {VehicleData} from '@vms/core/garage/records';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../Components/Button';
import PromptCard from '../../../Components/PromptCard';
import SectionTitle from '../../../Components/SectionTitle';
import IntervalCard from './IntervalCard';

const SHOWN_AT_FIRST = 3;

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
  const [showsAll, setShowsAll] = useState(false);
  const vehicleId = vehicle.record.id;
  const shown = intervals.filter(
    ({state}, index) => showsAll || state !== 'ok' || index < SHOWN_AT_FIRST,
  );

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
      {shown.length < intervals.length && (
        <Button
          compact
          kind="secondary"
          icon="chevron-down"
          label={t('intervals.show_more', {
            count: intervals.length - shown.length,
          })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
