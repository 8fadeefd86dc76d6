import {useNavigation} from '@react-navigation/native';
import type {WalletTxn} from '@vms/core/api/wallet';
import {formatMoney} from '@vms/core/money';
import type {TFunction} from 'i18next';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {IconName} from '../../../Components/Icon';
import ListRow from '../../../Components/ListRow';
import Pill from '../../../Components/Pill';
import type {Tone} from '../../../constant/theme';
import {formatWhen} from '../../../lib/dates';

const LOOKS: Record<WalletTxn['kind'], {icon: IconName; tone: Tone}> = {
  contribution: {icon: 'calendar-outline', tone: 'violet'},
  topup: {icon: 'arrow-down', tone: 'success'},
  payment: {icon: 'construct-outline', tone: 'blue'},
  refund: {icon: 'arrow-undo-outline', tone: 'warning'},
};

function titleOf(
  {kind, business_name, amount_cents}: WalletTxn,
  t: TFunction,
): string {
  if (kind === 'refund' && amount_cents < 0) return t('wallet.refund_to_card');
  if (!business_name) return t(`wallet.kind_${kind}`);
  return kind === 'refund'
    ? t('wallet.refund_from', {shop: business_name})
    : business_name;
}

function MoneyRow({txn}: {txn: WalletTxn}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {status, amount_cents, payment_id} = txn;
  const arrived = status === 'succeeded' && amount_cents > 0;

  return (
    <ListRow
      {...LOOKS[txn.kind]}
      {...(status !== 'succeeded' && {
        tone: 'neutral',
        valueColor: 'secondary',
        trailing: (
          <Pill
            tone={status === 'pending' ? 'warning' : 'danger'}
            label={t(`wallet.status_${status}`)}
          />
        ),
      })}
      {...(arrived && {valueColor: 'success'})}
      title={titleOf(txn, t)}
      titleLines={2}
      subtitle={[txn.service_type, formatWhen(txn.created_at)]
        .filter(Boolean)
        .join('\n')}
      value={(arrived ? '+' : '') + formatMoney(amount_cents)}
      onPress={
        payment_id
          ? () => navigation.navigate('Receipt', {paymentId: payment_id})
          : undefined
      }
    />
  );
}

export default memo(MoneyRow);
