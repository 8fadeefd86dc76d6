import type {Receipt} from '@vms/core/api/receipts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button, {type ButtonProps} from '../../../Components/Button';
import Column from '../../../Components/Column';
import Text from '../../../Components/Text';
import {useOffline} from '../../../hooks/useOffline';
import {usePaymentTimes} from '../../../hooks/usePaymentTimes';

interface Props extends ButtonProps {
  receipt: Receipt;
  /** Said in the button's place once the seven days are over. */
  closedText: string;
}

/** A button that lasts as long as a payment can be disputed or refunded. */
export default function WindowAction({
  receipt,
  closedText,
  ...button
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const offline = useOffline();
  const times = usePaymentTimes();
  if (receipt.refunded_cents === receipt.amount_cents) return null;

  return (
    <Column gap={8}>
      {receipt.window_open && <Button {...button} disabled={offline} />}
      <Text variant="meta" center>
        {receipt.window_open
          ? t('receipt.until', {
              time: times.dateAndTime(receipt.window_closes_at),
            })
          : closedText}
      </Text>
    </Column>
  );
}
