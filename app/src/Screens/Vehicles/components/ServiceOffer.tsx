import {useNavigation} from '@react-navigation/native';
import type {Payment} from '@vms/core/api/payments';
import {dayInZone} from '@vms/core/calendar';
import {vehicleName} from '@vms/core/garage/records';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../Components/Button';
import Group from '../../../Components/Group';
import ListRow from '../../../Components/ListRow';
import Notice from '../../../Components/Notice';
import Sheet from '../../../Components/Sheet';
import {useToday} from '../../../hooks/useToday';
import {useUser} from '../../../hooks/useUser';
import {useVehicles} from '../useGarage';

interface Props {
  payment: Payment & {refunded_cents?: number};
}

/** Offers to log what a payment was for, or says where it has been logged. */
export default function ServiceOffer({payment}: Props): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {time_zone} = useUser();
  const today = useToday();
  const vehicles = useVehicles();
  const [choosing, setChoosing] = useState(false);

  for (const {record, services} of vehicles) {
    const logged = services.find(({payment_id}) => payment_id === payment.id);
    if (!logged) continue;
    return (
      <Notice
        tone="success"
        text={t('services.logged_for', {name: vehicleName(record)})}
        action={{
          label: t('services.edit_or_undo'),
          onPress: () =>
            navigation.navigate('ServiceForm', {
              vehicleId: record.id,
              serviceId: logged.id,
            }),
        }}
      />
    );
  }

  function markDone(vehicleId: string): void {
    const paidOn = dayInZone(new Date(payment.created_at), time_zone);
    setChoosing(false);
    navigation.navigate('ServiceForm', {
      vehicleId,
      paid: {
        payment_id: payment.id,
        service_type: payment.service_type,
        shop: payment.business_name,
        cost_cents: payment.amount_cents - (payment.refunded_cents ?? 0),
        done_on: paidOn < today ? paidOn : today,
      },
    });
  }

  const [first, second] = vehicles;
  if (!first) return null;
  return (
    <>
      <Button
        kind="secondary"
        icon="construct-outline"
        label={t('services.offer')}
        onPress={() => (second ? setChoosing(true) : markDone(first.record.id))}
      />
      {choosing && (
        <Sheet
          title={t('services.which_car')}
          onClose={() => setChoosing(false)}>
          <Group>
            {vehicles.map(({record}) => (
              <ListRow
                key={record.id}
                icon="car-sport-outline"
                title={vehicleName(record)}
                onPress={() => markDone(record.id)}
              />
            ))}
          </Group>
        </Sheet>
      )}
    </>
  );
}
