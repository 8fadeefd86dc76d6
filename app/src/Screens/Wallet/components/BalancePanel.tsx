import {useNavigation} from '@react-navigation/native';
import {formatMoney} from '@vms/core/money';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../Components/Button';
import Column from '../../../Components/Column';
import HeroCard from '../../../Components/HeroCard';
import IconButton from '../../../Components/IconButton';
import Row from '../../../Components/Row';
import Skeleton from '../../../Components/Skeleton';
import TestMoneyLabel from '../../../Components/TestMoneyLabel';
import Text from '../../../Components/Text';
import {useOffline} from '../../../hooks/useOffline';
import {useWallet} from '../../../service/wallet';
import TopUpSheet from '../TopUpSheet';
import OpenTopUpNotice from './OpenTopUpNotice';

function Balance(): ReactElement {
  const {t} = useTranslation();
  const offline = useOffline();
  const {data, error, refetch} = useWallet();

  if (data) {
    return (
      <>
        <Text testID="balance" variant="balance" color="onHero">
          {formatMoney(data.balance_cents)}
        </Text>
        {data.pending_cents > 0 && (
          <Text color="onHero">
            {t('wallet.pending_money', {
              amount: formatMoney(data.pending_cents),
            })}
          </Text>
        )}
        {(offline || error !== undefined) && (
          <Text color="onHero">{t('common.stale')}</Text>
        )}
      </>
    );
  }
  if (error) {
    return (
      <Row spread gap={4}>
        <Text variant="title" color="onHero" style={styles.shrink}>
          {t('wallet.balance_failed')}
        </Text>
        <IconButton
          plain
          icon="refresh"
          color="onHero"
          label={t('common.try_again')}
          onPress={refetch}
        />
      </Row>
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('wallet.balance_loading')}>
      <Skeleton width={160} height={43} color="heroPanel" />
    </View>
  );
}

export default function BalancePanel(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const offline = useOffline();
  const [toppingUp, setToppingUp] = useState(false);

  return (
    <>
      <HeroCard style={styles.card}>
        <Column gap={4}>
          <Row spread wrap gap={4}>
            <Text variant="rowTitle" color="onHero">
              {t('wallet.balance')}
            </Text>
            <TestMoneyLabel />
          </Row>
          <Balance />
        </Column>
        <Row align="stretch" style={styles.actions}>
          <Button
            compact
            kind="onHero"
            icon="qr-code-outline"
            label={t('wallet.pay')}
            onPress={() => navigation.navigate('Pay')}
            style={styles.action}
          />
          <Button
            compact
            kind="onHeroQuiet"
            icon="add"
            label={t('wallet.top_up')}
            disabled={offline}
            onPress={() => setToppingUp(true)}
            style={styles.action}
          />
        </Row>
      </HeroCard>
      {toppingUp ? (
        <TopUpSheet onClose={() => setToppingUp(false)} />
      ) : (
        <OpenTopUpNotice />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: 4},
  shrink: {flexShrink: 1},
  actions: {marginTop: 8},
  action: {flex: 1, minHeight: 48, paddingHorizontal: 8},
});
