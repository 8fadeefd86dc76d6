import {dialMiles} from '@vms/core/garage/dial';
import type {Reading} from '@vms/core/garage/records';
import {milesText} from '@vms/core/garage/wording';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {IconName} from '../../../Components/Icon';
import ListRow from '../../../Components/ListRow';
import {formatDay} from '../../../lib/dates';
import {joinFacts} from '../wording';
import WaitingPill from './WaitingPill';

interface Props {
  reading: Reading;
  previous: Reading | undefined;
  swaps: Reading[];
  isWaiting: boolean;
  onPress(): void;
}

const ICONS: Record<Reading['source'], IconName> = {
  log: 'speedometer-outline',
  import: 'document-text-outline',
  service: 'construct-outline',
};

export default function ReadingRow({
  reading,
  previous,
  swaps,
  isWaiting,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {odometer_mi, new_dial_mi, logged_on, source, note} = reading;
  const dial = dialMiles(swaps, reading);
  const driven = previous && odometer_mi - previous.odometer_mi;
  return (
    <ListRow
      compact
      icon={new_dial_mi === null ? ICONS[source] : 'swap-horizontal-outline'}
      title={milesText(odometer_mi)}
      subtitle={joinFacts(
        formatDay(logged_on),
        source === 'service' && t('mileage.from_service'),
        new_dial_mi !== null &&
          t('mileage.swapped', {miles: milesText(new_dial_mi)}),
        dial !== odometer_mi && t('mileage.dial', {miles: milesText(dial)}),
        note?.slice(0, 80),
      )}
      value={driven && driven > 0 ? `+${milesText(driven)}` : undefined}
      trailing={isWaiting && <WaitingPill />}
      onPress={onPress}
    />
  );
}
