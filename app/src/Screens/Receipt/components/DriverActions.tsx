import type {Receipt} from '@vms/core/api/receipts';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ServiceOffer from '../../Vehicles/components/ServiceOffer';
import ReportSheet from './ReportSheet';
import WindowAction from './WindowAction';

export default function DriverActions({
  receipt,
}: {
  receipt: Receipt;
}): ReactElement {
  const {t} = useTranslation();
  const [reporting, setReporting] = useState(false);

  return (
    <>
      <ServiceOffer payment={receipt} />
      {!receipt.dispute && (
        <WindowAction
          receipt={receipt}
          kind="dangerOutline"
          icon="flag-outline"
          label={t('receipt.report')}
          closedText={t('receipt.report_closed')}
          onPress={() => setReporting(true)}
        />
      )}
      {reporting && (
        <ReportSheet
          paymentId={receipt.id}
          onClose={() => setReporting(false)}
        />
      )}
    </>
  );
}
