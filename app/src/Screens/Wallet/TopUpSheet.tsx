import {topUp} from '@vms/core/api/wallet';
import {
  formatMoney,
  MAX_TOPUP_CENTS,
  MIN_TOPUP_CENTS,
  centsToDecimal,
} from '@vms/core/money';
import {useEffect, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../Components/Button';
import Chips from '../../Components/Chips';
import FormFailure from '../../Components/FormFailure';
import Loaded from '../../Components/Loaded';
import MoneyField from '../../Components/MoneyField';
import Notice from '../../Components/Notice';
import Row from '../../Components/Row';
import Sheet from '../../Components/Sheet';
import SkeletonRows from '../../Components/SkeletonRows';
import TestMoneyLabel from '../../Components/TestMoneyLabel';
import Text from '../../Components/Text';
import {useForm, type Form} from '../../hooks/useForm';
import {useOffline} from '../../hooks/useOffline';
import {centsIn} from '../../lib/readForm';
import {useAppSelector} from '../../redux/hooks';
import {isUnanswered} from '../../service/apiError';
import {startTopUp} from '../../service/topUp';
import {useWallet} from '../../service/wallet';
import OpenTopUpNotice from './components/OpenTopUpNotice';
import SavedCard from './components/SavedCard';

const QUICK_AMOUNTS = [2500, 5000, 10_000].map(value => ({
  value,
  label: formatMoney(value).replace('.00', ''),
}));

function AmountForm({
  form,
}: {
  form: Form<{amount_cents: string}>;
}): ReactElement {
  const {t} = useTranslation();
  const offline = useOffline();
  const cents = centsIn(form.values.amount_cents);
  return (
    <>
      <MoneyField
        large
        form={form}
        name="amount_cents"
        label={t('wallet.amount')}
        hint={t('wallet.amount_range', {
          min: formatMoney(MIN_TOPUP_CENTS),
          max: formatMoney(MAX_TOPUP_CENTS),
        })}
        readOnly={form.isSubmitting}
      />
      <Chips
        stretch
        label={t('wallet.quick_amounts')}
        options={QUICK_AMOUNTS}
        value={cents}
        onChange={value =>
          form.isSubmitting ||
          form.setFieldValue('amount_cents', centsToDecimal(value))
        }
      />
      <SavedCard />
      {offline ? (
        <Notice tone="danger" icon="cloud-offline" text={t('wallet.offline')} />
      ) : (
        <FormFailure form={form} />
      )}
      <Button
        label={
          cents
            ? t('wallet.top_up_amount', {amount: formatMoney(cents)})
            : t('wallet.top_up')
        }
        busy={form.isSubmitting}
        disabled={offline}
        onPress={form.submit}
      />
    </>
  );
}

/** Mount it while it should be open. It closes itself once the card has answered. */
export default function TopUpSheet({onClose}: {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const wallet = useWallet();
  const form = useForm({
    initialValues: {amount_cents: ''},
    money: ['amount_cents'],
    schema: topUp.body,
    async onSubmit({amount_cents}) {
      try {
        await startTopUp(amount_cents);
        onClose();
      } catch (error) {
        // With no answer the attempt stays open, and its notice takes the form's place.
        if (!isUnanswered(error)) throw error;
      }
    },
  });

  const checking =
    useAppSelector(state => state.topUpAttempt.open !== null) &&
    !form.isSubmitting;
  const wasChecking = useRef(false);
  useEffect(() => {
    if (wasChecking.current && !checking) onClose();
    wasChecking.current = checking;
  }, [checking, onClose]);

  const typedByHand =
    form.dirty &&
    !QUICK_AMOUNTS.some(
      ({value}) => value === centsIn(form.values.amount_cents),
    );

  return (
    <Sheet
      title={t('wallet.top_up_title')}
      dirty={typedByHand && !checking && !form.isSubmitting}
      onClose={onClose}>
      {checking ? (
        <OpenTopUpNotice />
      ) : (
        <Loaded query={wallet} skeleton={<SkeletonRows count={2} />}>
          {({card, balance_cents}) => (
            <>
              <Row spread wrap gap={4}>
                <Text color="secondary">
                  {t('wallet.top_up_balance', {
                    amount: formatMoney(balance_cents),
                  })}
                </Text>
                <TestMoneyLabel />
              </Row>
              {card ? (
                <AmountForm form={form} />
              ) : (
                <>
                  <Text>{t('wallet.top_up_needs_card')}</Text>
                  <SavedCard />
                </>
              )}
            </>
          )}
        </Loaded>
      )}
    </Sheet>
  );
}
