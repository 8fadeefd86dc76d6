import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../Components/Card';
import Notice from '../../Components/Notice';
import PagedList from '../../Components/PagedList';
import Screen from '../../Components/Screen';
import SectionTitle from '../../Components/SectionTitle';
import {useOffline} from '../../hooks/useOffline';
import {useTxnPages, useWallet} from '../../service/wallet';
import PlanCard from '../Plan/components/PlanCard';
import BalancePanel from './components/BalancePanel';
import MoneyRow from './components/MoneyRow';
import NoMoneyYet from './components/NoMoneyYet';
import SavedCard from './components/SavedCard';
import {useWalletRefreshOnFocus} from './useWalletWatch';

export default function WalletTab(): ReactElement {
  const {t} = useTranslation();
  const offline = useOffline();
  const wallet = useWallet();
  const txns = useTxnPages();
  useWalletRefreshOnFocus();

  return (
    <Screen tab title={t('wallet.title')} scroll={false}>
      <PagedList
        query={txns}
        onRefresh={wallet.refetch}
        header={
          <>
            <BalancePanel />
            {offline && (
              <Notice
                tone="danger"
                icon="cloud-offline"
                text={t('wallet.offline')}
              />
            )}
            {wallet.data && <SavedCard />}
            <PlanCard />
            <SectionTitle title={t('wallet.transactions')} />
          </>
        }
        empty={<NoMoneyYet />}
        renderItem={txn => (
          <Card flush>
            <MoneyRow txn={txn} />
          </Card>
        )}
      />
    </Screen>
  );
}
