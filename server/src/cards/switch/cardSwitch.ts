import type Joi from 'joi';
import type {CardProcessor} from '../processor';
import {switchClient, SwitchError, type SwitchSettings} from './client';
import {
  chargeOutcome,
  erasedCustomerReply,
  paymentReply,
  refundOutcome,
  refundReply,
  setupOutcome,
} from './replies';

export const CARD_RETURN_PATH = '/card-return';
const PAGE_LIFE_SECONDS = 900;
const ALREADY_ERASED = 'IR_11';

/** Our UUID in the 30 characters that the switch takes. The id is its only guard against a repeat. */
export function switchId(prefix: 'pay' | 'ref', uuid: string): string {
  const digits = BigInt(`0x${uuid.replaceAll('-', '')}`).toString(36);
  return `${prefix}_${digits.padStart(26, '0')}`;
}

/** Hyperswitch's v1 API, on the operator's own switch. */
export function cardSwitch(settings: SwitchSettings): CardProcessor {
  const call = switchClient(settings);

  async function find<Reply>(
    path: string,
    reply: Joi.ObjectSchema<Reply>,
  ): Promise<Reply | null> {
    try {
      return await call('GET', `${path}?force_sync=true`, reply);
    } catch (error) {
      if (error instanceof SwitchError && error.isNoSuchRecord) return null;
      throw error;
    }
  }

  /**
   * The switch answers a repeated id with an error, and may save a record and
   * still answer with one. So a refusal counts only when no record exists.
   */
  async function createOnce<Reply>(
    collection: string,
    id: string,
    reply: Joi.ObjectSchema<Reply>,
    body: object,
  ): Promise<Reply | SwitchError> {
    try {
      return await call('POST', collection, reply, body);
    } catch (error) {
      if (!(error instanceof SwitchError && error.isRefusal)) throw error;
      // The look-up's own error might claim that the switch was never reached.
      const saved = await find(`${collection}/${id}`, reply).catch(() =>
        Promise.reject(error),
      );
      if (!saved && error.isDuplicate) throw error;
      return saved ?? error;
    }
  }

  const findPayment = (id: string) =>
    find(`/payments/${switchId('pay', id)}`, paymentReply);

  function createPayment(id: string, userId: string, details: object) {
    const payment_id = switchId('pay', id);
    return createOnce('/payments', payment_id, paymentReply, {
      payment_id,
      customer_id: userId,
      profile_id: settings.profileId,
      currency: 'USD',
      ...details,
    });
  }

  return {
    async startSetup({id, userId}, serverUrl) {
      const payment = await createPayment(id, userId, {
        amount: 0,
        confirm: false,
        payment_link: true,
        payment_type: 'setup_mandate',
        setup_future_usage: 'off_session',
        return_url: serverUrl + CARD_RETURN_PATH,
        session_expiry: PAGE_LIFE_SECONDS,
      });
      if (payment instanceof SwitchError) throw payment;
      if (!payment.payment_link)
        throw new Error('The card switch gave no payment link');
      return payment.payment_link.link;
    },

    async readSetup({id, userId}) {
      const payment = await findPayment(id);
      return payment ? setupOutcome(payment, userId) : {status: 'failed'};
    },

    async charge(request) {
      const payment = await createPayment(request.id, request.userId, {
        amount: request.amountCents,
        confirm: true,
        off_session: true,
        capture_method: 'automatic',
        recurring_details: {type: 'payment_method_id', data: request.cardRef},
      });
      return payment instanceof SwitchError
        ? {status: 'failed'}
        : chargeOutcome(payment, request);
    },

    async readCharge(request) {
      const payment = await findPayment(request.id);
      return payment && chargeOutcome(payment, request);
    },

    async refund({id, chargeId, amountCents}) {
      const refund_id = switchId('ref', id);
      const refund = await createOnce('/refunds', refund_id, refundReply, {
        refund_id,
        payment_id: switchId('pay', chargeId),
        amount: amountCents,
        refund_type: 'instant',
        reason: 'requested_by_customer',
      });
      return refund instanceof SwitchError
        ? {status: 'refused', reason: refund.message}
        : refundOutcome(refund);
    },

    async readRefund(id) {
      const refund = await find(`/refunds/${switchId('ref', id)}`, refundReply);
      return refund && refundOutcome(refund);
    },

    async forgetCustomer(userId) {
      try {
        await call('DELETE', `/customers/${userId}`, erasedCustomerReply);
      } catch (error) {
        const isGone =
          error instanceof SwitchError &&
          (error.isNoSuchRecord || error.code === ALREADY_ERASED);
        if (!isGone) throw error;
      }
    },
  };
}
