import type {Assist} from '@vms/core/api/roadside';
import {MINUTE_MS} from '@vms/core/duration';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../../Components/Card';
import Column from '../../../Components/Column';
import Divider from '../../../Components/Divider';
import Screen from '../../../Components/Screen';
import Text from '../../../Components/Text';
import {useLocation} from '../../../hooks/useLocation';
import {useOffline} from '../../../hooks/useOffline';
import AssistActions from './AssistActions';
import AssistDetails from './AssistDetails';
import Call911 from './Call911';
import HelpersNearby from './HelpersNearby';
import OtherDriver from './OtherDriver';
import Stages from './Stages';

export default function RequestStatus({
  assist,
}: {
  assist: Assist;
}): ReactElement {
  const {t} = useTranslation();
  const location = useLocation();
  // Offline, the time left and the count would be stale.
  const isWaiting = !useOffline() && assist.state === 'open';
  return (
    <Screen
      title={t('help.your_request')}
      footer={<AssistActions assist={assist} />}>
      <Card>
        <Text role="heading" aria-live="polite" variant="title" center>
          {t(`help.state_${assist.state}`)}
        </Text>
        {isWaiting && (
          <Column gap={0} align="center">
            <Text variant="balance">
              {t('help.minutes', {
                count: Math.ceil(assist.closes_in_ms / MINUTE_MS),
              })}
            </Text>
            <Text variant="overline">{t('help.until_expiry')}</Text>
          </Column>
        )}
        <Stages state={assist.state} />
        {assist.helper_id && <Divider />}
        <OtherDriver assist={assist} />
      </Card>
      {isWaiting && <HelpersNearby count={assist.helpers_nearby ?? 0} />}
      <Call911 location={location} />
      <AssistDetails assist={assist} />
    </Screen>
  );
}
