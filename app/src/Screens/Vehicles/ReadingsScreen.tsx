import {allReadings} from '@vms/core/garage/readingLog';
import type {Reading} from '@vms/core/garage/records';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../Components/Button';
import Screen from '../../Components/Screen';
import Text from '../../Components/Text';
import type {ScreenProps} from '../../Navigations/routes';
import ReadingRow from './components/ReadingRow';
import ReadingSheet from './components/ReadingSheet';
import RecordList from './components/RecordList';
import {useWaitingIds} from './useGarage';
import {withVehicle, type VehicleScreenProps} from './withVehicle';

function ReadingsScreen({
  vehicle,
}: VehicleScreenProps<'Readings'>): ReactElement {
  const {t} = useTranslation();
  const waiting = useWaitingIds();
  const [sheet, setSheet] = useState<{reading?: Reading}>();
  const readings = useMemo(
    () => allReadings(vehicle.months).reverse(),
    [vehicle.months],
  );

  return (
    <Screen
      scroll={false}
      title={t('mileage.readings')}
      footer={
        <Button
          icon="speedometer-outline"
          label={t('mileage.log')}
          onPress={() => setSheet({})}
        />
      }>
      <RecordList
        items={readings}
        header={<Text color="secondary">{t('mileage.readings_text')}</Text>}
        renderRow={(reading, index) => (
          <ReadingRow
            reading={reading}
            previous={readings[index + 1]}
            swaps={vehicle.swaps}
            isWaiting={waiting.has(reading.id)}
            onPress={() => setSheet({reading})}
          />
        )}
      />
      {sheet && (
        <ReadingSheet
          {...sheet}
          vehicle={vehicle}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}

export default withVehicle<ScreenProps<'Readings'>>(ReadingsScreen);
