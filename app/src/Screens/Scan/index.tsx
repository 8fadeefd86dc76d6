import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {hasUnfinishedBill, type Sale} from '@vms/core/counter/sale';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmDialog from '../../Components/ConfirmDialog';
import type {ScreenProps} from '../../Navigations/routes';
import {useAppSelector} from '../../redux/hooks';
import {moveSale} from '../../service/sale';
import CameraStep from './components/CameraStep';
import ChargeForm from './components/ChargeForm';
import {Checking, Paid, Refused} from './components/outcomes';

function Step({sale}: {sale: Sale}): ReactElement {
  const {step} = sale;
  switch (step.name) {
    case 'scanning':
      return <CameraStep sale={sale} />;
    case 'entering':
      return <ChargeForm sale={sale} code={step.code} />;
    case 'charging':
      return step.inDoubt ? (
        <Checking step={step} />
      ) : (
        <ChargeForm sale={sale} code={step.code} />
      );
    case 'paid':
      return <Paid step={step} earlierParts={sale.paidParts} />;
    case 'refused':
      return <Refused step={step} />;
  }
}

export default function ScanScreen({
  navigation,
}: ScreenProps<'Scan'>): ReactElement {
  const {t} = useTranslation();
  const sale = useAppSelector(state => state.till.sale);
  const [asking, setAsking] = useState<NavigationAction>();
  // What the screen goes on showing while it slides away.
  const [closed, setClosed] = useState<Sale>();

  function leave(action: NavigationAction): void {
    setAsking(undefined);
    setClosed(sale);
    moveSale({type: 'closed'});
    navigation.dispatch(action);
  }

  usePreventRemove(!closed, ({data}) =>
    hasUnfinishedBill(sale) ? setAsking(data.action) : leave(data.action),
  );

  const partPaid = sale.step.name === 'paid' || sale.paidParts.length > 0;
  return (
    <>
      <Step sale={closed ?? sale} />
      {asking && (
        <ConfirmDialog
          destructive
          title={t('scan.end_title')}
          text={t(partPaid ? 'scan.end_split_text' : 'scan.end_text')}
          confirmLabel={t('scan.end')}
          cancelLabel={t('scan.keep_going')}
          onConfirm={() => leave(asking)}
          onCancel={() => setAsking(undefined)}
        />
      )}
    </>
  );
}
