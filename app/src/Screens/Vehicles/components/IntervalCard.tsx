import {useNavigation} from '@react-navigation/native';
import type {IntervalStatus} from '@vms/core/garage/due';
import type {ReadingLog} from '@vms/core/garage/records';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Card from '../../../Components/Card';
import Column from '../../../Components/Column';
import Divider from '../../../Components/Divider';
import Icon from '../../../Components/Icon';
import IconDisc from '../../../Components/IconDisc';
import Pill from '../../../Components/Pill';
import Row from '../../../Components/Row';
import Text from '../../../Components/Text';
import {useToday} from '../../../hooks/useToday';
import {useLikelyRange} from '../useLikelyRange';
import {
  everyText,
  forecastText,
  rangeText,
  serviceIcon,
  stateLook,
} from '../wording';
import IntervalMeters from './IntervalMeters';

interface Props {
  status: IntervalStatus;
  log: ReadingLog;
  /** On the interval's own screen, where there is nothing further to open. */
  isOpen?: boolean;
}

export default function IntervalCard({
  status,
  log,
  isOpen,
}: Props): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const range = useLikelyRange(status, log);
  const look = stateLook(status);
  // The time meter already gives a date that the calendar alone fixes.
  const forecast = status.due_mi === null ? null : forecastText(status, today);
  const open = (): void =>
    navigation.navigate('Interval', {
      vehicleId: status.vehicle_id,
      intervalId: status.id,
    });

  return (
    <Card onPress={isOpen ? undefined : open}>
      <Row gap={10} align="flex-start">
        <IconDisc
          size={40}
          icon={serviceIcon(status.service_type)}
          tone={status.state === 'ok' ? 'blue' : look.tone}
        />
        <Column fill gap={0}>
          <Row wrap spread gap={4} align="flex-start">
            <Text variant="strong" style={styles.name}>
              {status.service_type}
            </Text>
            <Pill {...look} />
          </Row>
          <Text variant="meta">{everyText(status)}</Text>
        </Column>
      </Row>
      <IntervalMeters status={status} />
      {forecast && (
        <>
          <Divider />
          <Row gap={8} align="flex-start">
            <Icon name="calendar-outline" size={18} color="secondary" />
            <Column fill gap={0}>
              <Text variant="label">{forecast}</Text>
              {range && <Text variant="meta">{rangeText(range)}</Text>}
            </Column>
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({name: {flexGrow: 1, flexBasis: 120}});
