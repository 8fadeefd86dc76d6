import {useNavigation} from '@react-navigation/native';
import {vehicleName, type VehicleRecord} from '@vms/core/garage/records';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Group from '../../../Components/Group';
import ListRow from '../../../Components/ListRow';
import {useOffline} from '../../../hooks/useOffline';
import {errorMessage} from '../../../service/apiError';
import {shareHistory} from '../../../service/history';
import {toast} from '../../../service/toast';

/** Import and export, for Vehicle detail. */
export default function HistoryRows({
  vehicle,
}: {
  vehicle: VehicleRecord;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const offline = useOffline();
  const [exporting, setExporting] = useState(false);
  const name = vehicleName(vehicle);

  async function share(): Promise<void> {
    setExporting(true);
    await shareHistory(vehicle.id, name).catch((error: unknown) =>
      toast.error(errorMessage(error)),
    );
    setExporting(false);
  }

  return (
    <Group title={t('history.section')}>
      <ListRow
        compact
        icon="download-outline"
        title={t('history.import')}
        subtitle={t(offline ? 'history.needs_network' : 'history.import_hint')}
        disabled={offline}
        onPress={() =>
          navigation.navigate('ImportHistory', {
            vehicleId: vehicle.id,
            vehicleName: name,
          })
        }
      />
      <ListRow
        compact
        icon="share-outline"
        title={t('history.export')}
        subtitle={t(exporting ? 'history.exporting' : 'history.export_hint')}
        disabled={offline || exporting}
        onPress={share}
      />
    </Group>
  );
}
