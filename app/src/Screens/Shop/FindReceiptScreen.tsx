import {normalizeCode, RECEIPT_NUMBER_LENGTH} from '@vms/core/payCode';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../Components/EmptyState';
import Group from '../../Components/Group';
import Loaded from '../../Components/Loaded';
import Screen from '../../Components/Screen';
import SkeletonRows from '../../Components/SkeletonRows';
import TextField from '../../Components/TextField';
import {useForm} from '../../hooks/useForm';
import {useLatestPayments} from '../../service/payments';
import PaymentRow from './components/PaymentRow';

export default function FindReceiptScreen(): ReactElement {
  const {t} = useTranslation();
  // It searches as soon as the number is whole, so there is nothing to submit.
  const form = useForm({initialValues: {number: ''}, onSubmit: () => {}});
  const number = normalizeCode(form.values.number);
  const whole = number.length >= RECEIPT_NUMBER_LENGTH;
  const found = useLatestPayments(
    {query: {receipt_number: number}},
    {skip: !whole},
  );

  return (
    <Screen title={t('shop.find')}>
      <TextField
        autoFocus
        form={form}
        name="number"
        icon="search"
        label={t('receipt.number')}
        hint={t('shop.find_hint', {length: RECEIPT_NUMBER_LENGTH})}
        placeholder={t('shop.find_placeholder')}
        maxLength={40}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {whole && (
        <Loaded query={found} skeleton={<SkeletonRows count={1} />}>
          {({items}) =>
            items.length > 0 ? (
              <Group>
                {items.map(payment => (
                  <PaymentRow dated key={payment.id} payment={payment} />
                ))}
              </Group>
            ) : (
              <EmptyState
                icon="search-outline"
                title={t('shop.not_found')}
                text={t('shop.not_found_text')}
              />
            )
          }
        </Loaded>
      )}
    </Screen>
  );
}
