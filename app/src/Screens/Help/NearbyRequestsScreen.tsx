import {useNavigation} from '@react-navigation/native';
import type {HelperProfile} from '@vms/core/api/roadside';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../Components/EmptyState';
import Loaded from '../../Components/Loaded';
import LocationNotice from '../../Components/LocationNotice';
import Notice from '../../Components/Notice';
import Screen from '../../Components/Screen';
import Text from '../../Components/Text';
import {useLocation} from '../../hooks/useLocation';
import {useOffline} from '../../hooks/useOffline';
import {useHelperProfile, useNearbyAssists} from '../../service/roadside';
import RequestCard from './components/RequestCard';

function NothingNearby({profile}: {profile: HelperProfile}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const whileAvailable = profile.is_on_call ? 'none' : 'waiting';
  const reason = profile.available ? whileAvailable : 'away';
  return (
    <EmptyState
      page
      icon="people-outline"
      title={t(`help.nearby_${reason}`)}
      text={t(`help.nearby_${reason}_text`)}
      action={{
        label: t('help.settings'),
        kind: profile.available ? 'secondary' : 'primary',
        onPress: () => navigation.navigate('HelperSettings'),
      }}
    />
  );
}

export default function NearbyRequestsScreen(): ReactElement {
  const {t} = useTranslation();
  const offline = useOffline();
  const location = useLocation();
  const profile = useHelperProfile();
  // useHelperDuty polls this same query.
  const requests = useNearbyAssists();

  return (
    <Screen title={t('help.nearby')} onRefresh={requests.refetch}>
      {offline && <Notice tone="danger" text={t('help.nearby_offline')} />}
      <LocationNotice location={location} text={t('help.needs_location')} />
      {!offline && location.problem !== 'denied' && (
        <Loaded query={requests}>
          {({items}) =>
            items.length === 0 ? (
              <Loaded query={profile}>
                {data => <NothingNearby profile={data} />}
              </Loaded>
            ) : (
              <>
                <Text variant="meta">{t('help.after_accepting')}</Text>
                {/* Oldest first, so a new request never moves a button from under a finger. */}
                {[...items].reverse().map(request => (
                  <RequestCard key={request.id} request={request} />
                ))}
              </>
            )
          }
        </Loaded>
      )}
    </Screen>
  );
}
