import Joi from 'joi';
import type {
  CardChargeRequest,
  ChargeOutcome,
  RefundOutcome,
  SetupOutcome,
} from '../processor';

type Maybe<Value> = Value | null | undefined;

export interface SwitchPayment {
  status: string;
  currency?: Maybe<string>;
  amount_received?: Maybe<number>;
  customer_id?: Maybe<string>;
  error_code?: Maybe<string>;
  payment_link?: Maybe<{link: string}>;
  payment_method_id?: Maybe<string>;
  payment_method_status?: Maybe<string>;
  setup_future_usage?: Maybe<string>;
  payment_method_data?: Maybe<{
    card?: Maybe<{last4?: Maybe<string>; card_network?: Maybe<string>}>;
  }>;
}

export interface SwitchRefund {
  status: string;
  error_code?: Maybe<string>;
}

const maybeText = Joi.string().allow(null, '');

export const paymentReply = Joi.object<SwitchPayment>({
  status: Joi.string().max(100).required(),
  currency: maybeText,
  amount_received: Joi.number().allow(null),
  customer_id: maybeText,
  error_code: maybeText,
  payment_link: Joi.object({
    link: Joi.string()
      .pattern(/^https?:\/\//)
      .required(),
  }).allow(null),
  payment_method_id: maybeText,
  payment_method_status: maybeText,
  setup_future_usage: maybeText,
  payment_method_data: Joi.object({
    card: Joi.object({last4: maybeText, card_network: maybeText}).allow(null),
  }).allow(null),
});

export const refundReply = Joi.object<SwitchRefund>({
  status: Joi.string().required(),
  error_code: maybeText,
});

export const erasedCustomerReply = Joi.object({
  customer_deleted: Joi.valid(true).required(),
  payment_methods_deleted: Joi.valid(true).required(),
});

const ENDED_UNPAID = ['failed', 'cancelled', 'expired'];

export function setupOutcome(
  payment: SwitchPayment,
  userId: string,
): SetupOutcome {
  if (ENDED_UNPAID.includes(payment.status) || payment.customer_id !== userId)
    return {status: 'failed'};
  if (payment.status !== 'succeeded' || !payment.payment_method_id)
    return {status: 'pending'};

  const needsDriverEachTime = payment.setup_future_usage === 'on_session';
  if (needsDriverEachTime || payment.payment_method_status === 'inactive')
    return {status: 'failed'};
  const card = payment.payment_method_data?.card;
  const brand = card?.card_network || 'Card';
  return {
    status: 'succeeded',
    cardRef: payment.payment_method_id,
    label: card?.last4 ? `${brand} ending ${card.last4}` : brand,
  };
}

export function chargeOutcome(
  {status, amount_received, currency, error_code}: SwitchPayment,
  {amountCents}: CardChargeRequest,
): ChargeOutcome {
  if (status === 'succeeded') {
    return amount_received === amountCents && currency === 'USD'
      ? {status: 'succeeded'}
      : {
          status: 'review',
          reason: `succeeded for ${amount_received} ${currency}, not ${amountCents} USD`,
        };
  }
  // An error code beside this status is the processor timing out, not a decline.
  if (status === 'processing') return {status: 'pending'};

  const isDeclined =
    ENDED_UNPAID.includes(status) ||
    // The bank wants the driver to authenticate, and no driver is present.
    status === 'requires_customer_action' ||
    (status === 'requires_payment_method' && Boolean(error_code));
  return isDeclined ? {status: 'failed'} : {status: 'review', reason: status};
}

export function refundOutcome({
  status,
  error_code,
}: SwitchRefund): RefundOutcome {
  if (status === 'failed')
    return {
      status: 'refused',
      reason: `The processor refused the refund (${error_code ?? 'no code'})`,
    };
  return {status: status === 'succeeded' ? 'succeeded' : 'pending'};
}
