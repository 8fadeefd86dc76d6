import {useNavigation} from '@react-navigation/native';
import type {ServiceRecord} from '@vms/core/garage/records';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../../Components/Card';
import Group from '../../../Components/Group';
import SectionTitle from '../../../Components/SectionTitle';
import Text from '../../../Components/Text';
import ServiceRow from './ServiceRow';

const SHOWN = 3;

interface Props {
  vehicleId: string;
  /** Oldest first. */
  services: ServiceRecord[];
}

export default function LatestServices({
  vehicleId,
  services,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const seeAll = {
    label: t('common.see_all'),
    spokenLabel: t('services.see_all'),
    onPress: () => navigation.navigate('Services', {vehicleId}),
  };
  return (
    <>
      <SectionTitle
        title={t('services.title')}
        action={services.length > 0 ? seeAll : undefined}
      />
      {services.length > 0 ? (
        <Group>
          {services
            .slice(-SHOWN)
            .reverse()
            .map(service => (
              <ServiceRow key={service.id} service={service} />
            ))}
        </Group>
      ) : (
        <Card>
          <Text color="secondary">{t('services.none_text')}</Text>
        </Card>
      )}
    </>
  );
}
