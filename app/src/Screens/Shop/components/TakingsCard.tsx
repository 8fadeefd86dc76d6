import type {DayTakings} from '@vms/core/api/receipts';
import {formatMoney} from '@vms/core/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Column from '../../../Components/Column';
import HeroCard from '../../../Components/HeroCard';
import type {QueryResult} from '../../../Components/Loaded';
import Row from '../../../Components/Row';
import Skeleton from '../../../Components/Skeleton';
import TestMoneyLabel from '../../../Components/TestMoneyLabel';
import Text from '../../../Components/Text';
import {radius} from '../../../constant/theme';
import {themedStyles} from '../../../context/theme';
import {useOffline} from '../../../hooks/useOffline';

function Figure({label, value}: {label: string; value: string}): ReactElement {
  return (
    <Column accessible gap={0}>
      <Text variant="caption" color="onHero">
        {label}
      </Text>
      <Text variant="rowTitle" color="onHero">
        {value}
      </Text>
    </Column>
  );
}

export default function TakingsCard({
  label,
  query,
}: {
  label: string;
  query: QueryResult<DayTakings>;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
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
          <Text
            testID="takings"
            variant="balance"
            color="onHero"
            maxFontSizeMultiplier={1.3}>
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
        <Row spread wrap gap={8} style={styles.strip}>
          <Figure
            label={t('shop.payments')}
            value={takings.payment_count.toLocaleString('en-US')}
          />
          <Figure
            label={t('shop.charged')}
            value={formatMoney(takings.paid_cents)}
          />
          <Figure
            label={t('shop.refunded')}
            value={formatMoney(takings.refunded_cents)}
          />
        </Row>
      ) : (
        !error && (
          <Skeleton height={58} corner={radius.input} color="heroPanel" />
        )
      )}
    </HeroCard>
  );
}

const useStyles = themedStyles(({colors}) => ({
  strip: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.input,
    backgroundColor: colors.heroPanel,
  },
}));
