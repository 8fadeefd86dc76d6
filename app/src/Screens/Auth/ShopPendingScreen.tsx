import {SECOND_MS} from '@vms/core/duration';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Group from '../../Components/Group';
import ListRow from '../../Components/ListRow';
import Pill from '../../Components/Pill';
import ResultPage from '../../Components/ResultPage';
import Screen from '../../Components/Screen';
import {useForeground} from '../../hooks/useForeground';
import {useOffline} from '../../hooks/useOffline';
import {useUser} from '../../hooks/useUser';
import {refreshProfile} from '../../service/session';
import RowGroup from '../Account/components/RowGroup';
import TillNotices from '../Shop/components/TillNotices';
import ProveEmailNotice from './components/ProveEmailNotice';

const ASK_EVERY_MS = 4 * SECOND_MS;

export default function ShopPendingScreen(): ReactElement {
  const {t} = useTranslation();
  const {vendor, email} = useUser();
  const offline = useOffline();
  const watching = useForeground() && !offline;
  const status = vendor?.status === 'suspended' ? 'suspended' : 'pending';

  useEffect(() => {
    if (!watching) return;
    const timer = setInterval(
      () => refreshProfile().catch(() => {}),
      ASK_EVERY_MS,
    );
    return () => clearInterval(timer);
  }, [watching]);

  return (
    <Screen onRefresh={refreshProfile}>
      <TillNotices />
      <ProveEmailNotice />
      <ResultPage
        outcome={status === 'pending' ? 'waiting' : 'failure'}
        icon={status === 'pending' ? 'storefront-outline' : 'pause'}
        title={t(`auth.${status}_title`)}
        text={t(`auth.${status}_text`, {shop: vendor?.business_name})}>
        {status === 'pending' && (
          <Group>
            <ListRow
              compact
              icon="checkmark"
              tone="success"
              title={t('auth.stage_created')}
              subtitle={email}
            />
            <ListRow
              compact
              icon="time-outline"
              tone="warning"
              title={t('auth.stage_review')}
              trailing={
                <Pill tone="warning" label={t('auth.stage_review_now')} />
              }
            />
            <ListRow
              compact
              icon="scan-outline"
              title={t('auth.stage_payments')}
              subtitle={t('auth.stage_payments_hint')}
            />
          </Group>
        )}
      </ResultPage>
      <RowGroup group="leaving" />
    </Screen>
  );
}
