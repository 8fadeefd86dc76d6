import type {DayTakings} from '@vms/core/api/receipts';
import {formatMoney} from '@vms/core/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Column from '../../../Components/Column';
import HeroCard from '../../../Components/HeroCard';
import HeroFacts from '../../../Components/HeroFacts';
import type {QueryResult} from '../../../Components/Loaded';
import Row from '../../../Components/Row';
import Skeleton from '../../../Components/Skeleton';
import TestMoneyLabel from '../../../Components/TestMoneyLabel';
import Text from '../../../Components/Text';
import {radius} from '../../../constant/theme';
import {useOffline} from '../../../hooks/useOffline';

export default function TakingsCard({
  label,
  query,
}: {
  label: string;
  query: QueryResult<DayTakings>;
}): ReactElement {
  const {t} = useTranslation();
  const offline = useOffline();
  const {currentData: takings, error} = query;

  return (
    <HeroCard>
      <Column gap={4}>
        <Row spread wrap gap={4}>
          <Text variant="rowTitle" color="onHero">
            {label}
          </Text>
          <TestMoneyLabel />
        </Row>
        {takings ? (
          <Text testID="takings" variant="balance" color="onHero">
            {formatMoney(takings.paid_cents - takings.refunded_cents)}
          </Text>
        ) : error ? (
          <Text variant="title" color="onHero">
            {t('shop.takings_failed')}
          </Text>
        ) : (
          <Skeleton width={160} height={43} color="heroPanel" />
        )}
        {takings && (offline || error !== undefined) && (
          <Text color="onHero">{t('common.stale')}</Text>
        )}
      </Column>
      {takings ? (
        <HeroFacts
          facts={[
            {
              label: t('shop.payments'),
              value: takings.payment_count.toLocaleString('en-US'),
            },
            {label: t('shop.charged'), value: formatMoney(takings.paid_cents)},
            {
              label: t('shop.refunded'),
              value: formatMoney(takings.refunded_cents),
            },
          ]}
        />
      ) : (
        !error && (
          <Skeleton height={62} corner={radius.input} color="heroPanel" />
        )
      )}
    </HeroCard>
  );
}
