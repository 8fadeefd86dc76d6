import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Loaded from '../../Components/Loaded';
import Screen from '../../Components/Screen';
import {usePollWhileSeen} from '../../hooks/usePollWhileSeen';
import {useUser} from '../../hooks/useUser';
import type {ScreenProps} from '../../Navigations/routes';
import {useReceipt} from '../../service/payments';
import DisputeCard from './components/DisputeCard';
import DriverActions from './components/DriverActions';
import ReceiptHead from './components/ReceiptHead';
import ReceiptSlip from './components/ReceiptSlip';
import ShopActions from './components/ShopActions';

export default function ReceiptScreen({
  route,
}: ScreenProps<'Receipt'>): ReactElement {
  const {t} = useTranslation();
  const query = useReceipt(
    {params: {id: route.params.paymentId}},
    usePollWhileSeen(),
  );
  const Actions = useUser().role === 'driver' ? DriverActions : ShopActions;

  return (
    <Screen title={t('receipt.title')} onRefresh={query.refetch}>
      <Loaded query={query}>
        {receipt => (
          <>
            <ReceiptHead receipt={receipt} />
            {receipt.dispute && <DisputeCard dispute={receipt.dispute} />}
            <ReceiptSlip receipt={receipt} />
            <Actions receipt={receipt} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
