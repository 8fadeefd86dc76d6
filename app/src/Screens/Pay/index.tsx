import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Card from '../../Components/Card';
import EmptyState from '../../Components/EmptyState';
import Notice from '../../Components/Notice';
import Screen from '../../Components/Screen';
import Text from '../../Components/Text';
import {radius} from '../../constant/theme';
import {useForeground} from '../../hooks/useForeground';
import {useOffline} from '../../hooks/useOffline';
import {errorMessage, refusalOf} from '../../service/apiError';
import TopUpSheet from '../Wallet/TopUpSheet';
import CodePanel from './components/CodePanel';
import PaidResult from './components/PaidResult';
import PayBalance from './components/PayBalance';
import ScannedPanel from './components/ScannedPanel';
import {usePayVisit} from './usePayVisit';

export default function PayScreen(): ReactElement {
  const {t} = useTranslation();
  const offline = useOffline();
  const focused = useIsFocused();
  const foreground = useForeground();
  const {view, balanceCents, lapsedShop, failure, dismiss} = usePayVisit(
    focused && foreground && !offline,
  );
  const [toppingUp, setToppingUp] = useState(false);

  function panel(): ReactElement {
    if (offline) {
      const text =
        view.name === 'scanned'
          ? t('pay.offline_scanned', {shop: view.shop})
          : t('pay.offline_text');
      return (
        <Card style={styles.card}>
          <EmptyState
            page
            icon="cloud-offline-outline"
            title={t('pay.offline')}
            text={text}
          />
        </Card>
      );
    }
    if (view.name === 'scanned') {
      return (
        <Card style={styles.card}>
          <ScannedPanel
            codeId={view.id}
            shop={view.shop}
            onCancelled={() => dismiss(view.id)}
          />
        </Card>
      );
    }
    if (view.name === 'waiting' && refusalOf(failure)) {
      return (
        <Card style={styles.card}>
          <EmptyState
            page
            icon="alert-circle-outline"
            tone="danger"
            title={t('pay.no_code')}
            text={errorMessage(failure)}
          />
        </Card>
      );
    }
    return <CodePanel code={view.name === 'code' ? view.code : undefined} />;
  }

  return (
    <>
      {view.name === 'paid' ? (
        <PaidResult
          key={view.id}
          payment={view.payment}
          balanceCents={balanceCents}
          onNextCode={() => dismiss(view.id)}
        />
      ) : (
        <Screen title={t('pay.title')}>
          {lapsedShop && view.name !== 'scanned' ? (
            <Notice text={t('pay.lapsed', {shop: lapsedShop})} />
          ) : null}
          {panel()}
          <PayBalance onTopUp={() => setToppingUp(true)} />
          <Text variant="meta" center style={styles.footnote}>
            {t('pay.footnote')}
          </Text>
        </Screen>
      )}
      {toppingUp && <TopUpSheet onClose={() => setToppingUp(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, borderRadius: radius.hero},
  footnote: {paddingHorizontal: 16},
});
