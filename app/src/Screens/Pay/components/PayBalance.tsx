import {formatMoney} from '@vms/core/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../../Components/Button';
import Card from '../../../Components/Card';
import Column from '../../../Components/Column';
import Row from '../../../Components/Row';
import Skeleton from '../../../Components/Skeleton';
import TestMoneyLabel from '../../../Components/TestMoneyLabel';
import Text from '../../../Components/Text';
import {useOffline} from '../../../hooks/useOffline';
import {useWallet} from '../../../service/wallet';

export default function PayBalance({onTopUp}: {onTopUp(): void}): ReactElement {
  const {t} = useTranslation();
  const offline = useOffline();
  const {data: wallet, error} = useWallet();
  const empty = wallet?.balance_cents === 0;

  return (
    <Card>
      <Row wrap>
        <Column gap={0} style={styles.balance}>
          <Text variant="meta">
            {t(empty ? 'pay.empty' : 'wallet.balance')}
          </Text>
          <Row wrap gap={8}>
            {wallet ? (
              <Text testID="pay-balance" variant="title">
                {formatMoney(wallet.balance_cents)}
              </Text>
            ) : error ? (
              <Text variant="strong">{t('wallet.balance_failed')}</Text>
            ) : (
              <Skeleton width={100} height={26} />
            )}
            <TestMoneyLabel />
          </Row>
        </Column>
        <Button
          compact
          kind={empty ? 'primary' : 'secondary'}
          icon="add"
          label={t('wallet.top_up')}
          disabled={offline}
          onPress={onTopUp}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({balance: {flexGrow: 1, flexBasis: 130}});
