import {saleForm} from '@vms/core/counter/saleForm';
import {nextPartOf} from '@vms/core/counter/bill';
import type {HeldCode, Sale} from '@vms/core/counter/sale';
import {formatMoney, MAX_CHARGE_CENTS} from '@vms/core/money';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import Button from '../../../Components/Button';
import Column from '../../../Components/Column';
import FormFailure from '../../../Components/FormFailure';
import MoneyField from '../../../Components/MoneyField';
import Notice from '../../../Components/Notice';
import Screen from '../../../Components/Screen';
import TestMoneyLabel from '../../../Components/TestMoneyLabel';
import {useForm} from '../../../hooks/useForm';
import {useOffline} from '../../../hooks/useOffline';
import {centsIn} from '../../../lib/readForm';
import {confirmSale, moveSale} from '../../../service/sale';
import EarlierPayments from './EarlierPayments';
import HoldStatus, {useHoldEnded} from './HoldStatus';
import ServiceField from './ServiceField';

export default function ChargeForm({
  sale,
  code,
}: {
  sale: Sale;
  code: HeldCode;
}): ReactElement {
  const {t} = useTranslation();
  const offline = useOffline();
  const charging = sale.step.name === 'charging';
  const holdEnded = useHoldEnded(code) && !charging;
  const form = useForm({
    initialValues: sale.draft,
    money: ['amount'],
    schema: saleForm,
    messages: {service: t('scan.service_needed')},
    onSubmit: ({service, amount}) => confirmSale(service, amount),
  });
  useEffect(() => moveSale({type: 'typed', draft: form.values}), [form.values]);

  const billCents = centsIn(form.values.amount);
  const part = billCents ? nextPartOf(billCents) : undefined;
  const partsPaid = sale.paidParts.length;

  function confirmLabel(): string {
    if (!part) return t('scan.charge');
    const amount = formatMoney(part.cents);
    const parts = partsPaid + part.codes;
    return parts > 1
      ? t('scan.charge_part', {amount, part: partsPaid + 1, parts})
      : t('scan.charge_amount', {amount});
  }

  return (
    <Screen
      title={t('scan.charge')}
      footer={
        holdEnded ? (
          <Button
            icon="scan-outline"
            label={t('scan.rescan')}
            onPress={() => moveSale({type: 'rescan'})}
          />
        ) : (
          <>
            {offline && !charging ? (
              <Notice
                tone="danger"
                icon="cloud-offline"
                text={t('scan.offline')}
              />
            ) : (
              <FormFailure form={form} />
            )}
            <Button
              label={confirmLabel()}
              busy={charging}
              disabled={offline}
              onPress={() => {
                // An error may be on a field that the keyboard hides.
                Keyboard.dismiss();
                form.submit();
              }}
            />
          </>
        )
      }>
      <HoldStatus code={code} ended={holdEnded} />
      <EarlierPayments paidParts={sale.paidParts} recent={code.recentPayment} />
      <Column gap={20} style={styles.fields}>
        <View style={styles.label}>
          <TestMoneyLabel />
        </View>
        <MoneyField
          large
          autoFocus={sale.draft.amount === ''}
          form={form}
          name="amount"
          label={t('scan.amount')}
          readOnly={charging}
        />
        {part && part.left_cents > 0 && (
          <Notice
            icon="git-branch"
            title={t('scan.limit', {limit: formatMoney(MAX_CHARGE_CENTS)})}
            text={t('scan.split', {
              count: part.codes - 1,
              amount: formatMoney(part.cents),
              left: formatMoney(part.left_cents),
            })}
          />
        )}
        <ServiceField form={form} readOnly={charging} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: {marginTop: 8},
  label: {position: 'absolute', top: 0, right: 0},
});
