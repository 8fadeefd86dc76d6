import type {ServiceRecord} from '@vms/core/garage/records';
import type {VehicleSummary} from '@vms/core/garage/summary';
import {milesText} from '@vms/core/garage/wording';
import {formatMoney} from '@vms/core/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Column from '../../../Components/Column';
import HeroCard from '../../../Components/HeroCard';
import HeroFacts from '../../../Components/HeroFacts';
import Text from '../../../Components/Text';
import {useToday} from '../../../hooks/useToday';
import {spentInLastYear} from '../spending';
import {joinFacts, whenText} from '../wording';

interface Props {
  summary: VehicleSummary;
  services: ServiceRecord[];
}

export default function OdometerCard({summary, services}: Props): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const {odometer_mi, dial_mi, last_reading_on, miles_per_day, pace} = summary;
  const perDay = miles_per_day.toLocaleString('en-US', {
    maximumFractionDigits: miles_per_day < 10 ? 1 : 0,
  });
  return (
    <HeroCard>
      <Column gap={2}>
        <Text variant="rowTitle" color="onHero">
          {t(
            dial_mi === odometer_mi
              ? 'mileage.odometer'
              : 'mileage.true_mileage',
          )}
        </Text>
        <Text testID="odometer" variant="figure" color="onHero">
          {milesText(odometer_mi)}
        </Text>
        <Text color="onHero">
          {joinFacts(
            t('mileage.read', {when: whenText(last_reading_on, today)}),
            dial_mi !== odometer_mi &&
              t('mileage.dial', {miles: milesText(dial_mi)}),
          )}
        </Text>
      </Column>
      <HeroFacts
        facts={[
          {
            label: t(
              pace.since ? 'mileage.per_day' : 'mileage.per_day_assumed',
            ),
            value: perDay,
          },
          {
            label: t('services.spent_year'),
            value: formatMoney(spentInLastYear(services, today)),
          },
        ]}
      />
    </HeroCard>
  );
}
