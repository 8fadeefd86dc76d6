import {
  paymentRefusals,
  type Charge,
  type Payment,
  type Scan,
} from '../api/payments';
import {centsToDecimal} from '../money';
import {REFUSALS_PER_CODE} from '../payCode';
import {nextPartOf} from './bill';

export type ChargeRefusal =
  keyof typeof paymentRefusals | 'idempotency_mismatch' | 'invalid_request';

/**
 * Only these prove that a charge was not paid. An expired sign-in or a rate
 * limit is answered before the server looks for an earlier try.
 */
export function isChargeRefusal(code: string): code is ChargeRefusal {
  return [
    ...Object.keys(paymentRefusals),
    'idempotency_mismatch',
    'invalid_request',
  ].includes(code);
}

/** The clerk's form, as typed. */
export interface SaleDraft {
  service: string;
  amount: string;
}

export interface HeldCode {
  nonce: string;
  /** On the phone's own clock, in milliseconds. */
  heldUntil: number;
  recentPayment: Payment | null;
  refusals: number;
}

export interface Charging {
  name: 'charging';
  code: HeldCode;
  key: string;
  charge: Charge;
  leftCents: number;
  /** A try went unanswered, so the charge may or may not have been paid. */
  inDoubt: boolean;
}

export type SaleStep =
  | {name: 'scanning'}
  | {name: 'entering'; code: HeldCode}
  | Charging
  | {name: 'paid'; payment: Payment; leftCents: number}
  | {
      name: 'refused';
      reason: ChargeRefusal;
      cents: number;
      /** Present while another amount may be tried on it. */
      code: HeldCode | null;
    };

/** One sale on one shop phone. It is plain data, so that it can be saved and resumed. */
export interface Sale {
  step: SaleStep;
  draft: SaleDraft;
  /** The earlier parts of a split bill. */
  paidParts: Payment[];
  /** Kept after a refusal: if a delayed try lands late, the next one replays it. */
  unspentKey: string | null;
}

export type SaleEvent =
  | {type: 'scanned'; nonce: string; scan: Scan; at: number}
  | {type: 'typed'; draft: SaleDraft}
  | {type: 'confirmed'; service: string; billCents: number; freshKey: string}
  | {type: 'unsent'; key: string}
  | {type: 'unanswered'; key: string}
  | {type: 'paid'; key: string; payment: Payment}
  | {type: 'refused'; key: string; reason: ChargeRefusal}
  | {type: 'amend'}
  | {type: 'rescan'}
  | {type: 'closed'};

export const NEW_SALE: Sale = {
  step: {name: 'scanning'},
  draft: {service: '', amount: ''},
  paidParts: [],
  unspentKey: null,
};

export function advanceSale(sale: Sale, event: SaleEvent): Sale {
  const {step} = sale;
  // Nothing that the clerk does moves a sale that is being charged.
  if (step.name === 'charging') return settle(sale, step, event);

  switch (event.type) {
    case 'scanned': {
      if (step.name !== 'scanning') return sale;
      const code = {
        nonce: event.nonce,
        heldUntil: event.at + event.scan.hold_ends_in_ms,
        recentPayment: event.scan.recent_payment,
        refusals: 0,
      };
      return {...sale, step: {name: 'entering', code}};
    }
    case 'typed':
      return step.name === 'entering' ? {...sale, draft: event.draft} : sale;
    case 'confirmed': {
      if (step.name !== 'entering') return sale;
      const part = nextPartOf(event.billCents);
      return {
        ...sale,
        step: {
          name: 'charging',
          code: step.code,
          key: sale.unspentKey ?? event.freshKey,
          charge: {
            nonce: step.code.nonce,
            service_type: event.service,
            amount_cents: part.cents,
          },
          leftCents: part.left_cents,
          inDoubt: false,
        },
      };
    }
    case 'amend':
      return step.name === 'refused' && step.code
        ? {...sale, step: {name: 'entering', code: step.code}}
        : sale;
    case 'rescan':
      return step.name === 'paid'
        ? afterPayment(sale, step.payment, step.leftCents)
        : {...sale, step: NEW_SALE.step};
    case 'closed':
      return {...NEW_SALE, unspentKey: sale.unspentKey};
    default:
      return sale;
  }
}

function settle(sale: Sale, step: Charging, event: SaleEvent): Sale {
  if (!('key' in event) || event.key !== step.key) return sale;

  switch (event.type) {
    case 'unsent':
      return {...sale, step: {name: 'entering', code: step.code}};
    case 'unanswered':
      return step.inDoubt ? sale : {...sale, step: {...step, inDoubt: true}};
    case 'paid':
      return {
        ...sale,
        unspentKey: null,
        step: {name: 'paid', payment: event.payment, leftCents: step.leftCents},
      };
    case 'refused': {
      const {reason} = event;
      const refusals = step.code.refusals + 1;
      const usable =
        reason === 'insufficient_funds' && refusals < REFUSALS_PER_CODE;
      return {
        ...sale,
        unspentKey: reason === 'idempotency_mismatch' ? null : step.key,
        step: {
          name: 'refused',
          reason,
          cents: step.charge.amount_cents,
          code: usable ? {...step.code, refusals} : null,
        },
      };
    }
  }
}

function afterPayment(sale: Sale, payment: Payment, leftCents: number): Sale {
  if (leftCents === 0) return NEW_SALE;
  return {
    ...NEW_SALE,
    draft: {service: payment.service_type, amount: centsToDecimal(leftCents)},
    paidParts: [...sale.paidParts, payment],
  };
}

/** Whether closing the sale would drop typed text or the rest of a split bill. */
export function hasUnfinishedBill({step, draft}: Sale): boolean {
  if (step.name === 'charging') return false;
  if (step.name === 'paid') return step.leftCents > 0;
  return draft.service !== '' || draft.amount !== '';
}

export function isUnderWay(sale: Sale): boolean {
  return sale.step.name !== 'scanning' || hasUnfinishedBill(sale);
}
