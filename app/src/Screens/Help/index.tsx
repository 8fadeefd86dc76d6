import {useNavigation} from '@react-navigation/native';
import type {HelperProfile} from '@vms/core/api/roadside';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Group from '../../Components/Group';
import ListRow from '../../Components/ListRow';
import Screen from '../../Components/Screen';
import {useLocation} from '../../hooks/useLocation';
import {useHelperProfile} from '../../service/roadside';
import AssistsUnderWay from './components/AssistsUnderWay';
import Call911 from './components/Call911';
import GetHelpCard from './components/GetHelpCard';

function statusKey({opted_in, available}: HelperProfile) {
  if (!opted_in) return 'help.status_out';
  return available ? 'help.status_available' : 'help.status_away';
}

export default function HelpTab(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const location = useLocation();
  const {data: profile, refetch} = useHelperProfile();
  return (
    <Screen tab title={t('help.title')} onRefresh={refetch}>
      <AssistsUnderWay />
      <GetHelpCard />
      <Call911 location={location} />
      <Group title={t('help.help_others')}>
        {location.problem !== 'denied' && (
          <ListRow
            icon="people-outline"
            tone="success"
            title={t('help.nearby')}
            subtitle={t('help.nearby_hint')}
            onPress={() => navigation.navigate('NearbyRequests')}
          />
        )}
        <ListRow
          icon="options-outline"
          tone="violet"
          title={t('help.settings')}
          subtitle={profile && t(statusKey(profile))}
          onPress={() => navigation.navigate('HelperSettings')}
        />
      </Group>
    </Screen>
  );
}
