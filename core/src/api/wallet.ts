import Joi from 'joi';
import {MAX_TOPUP_CENTS, MIN_TOPUP_CENTS} from '../money';
import {accountRefusals} from './accounts';
import {endpoint} from './endpoint';
import {id, instant, integer, oneOf, shape} from './fields';
import {pageOf, pageQuery} from './page';
import {refusalKinds} from './refusals';

export const WALLET_TXN_KINDS = [
  'contribution',
  'topup',
  'payment',
  'refund',
] as const;
export const WALLET_TXN_STATUSES = ['pending', 'succeeded', 'failed'] as const;
export type WalletTxnStatus = (typeof WALLET_TXN_STATUSES)[number];

export const walletRefusals = refusalKinds({
  no_card: {status: 409, message: 'Add a card first.'},
  card_declined: {
    status: 402,
    message: 'Your card was declined. Nothing was added.',
  },
  card_unavailable: {
    status: 424,
    message: 'Cards cannot be reached right now. Try again shortly.',
  },
});

export interface Wallet {
  balance_cents: number;
  /** Card charges with no answer yet. This money cannot be spent. */
  pending_cents: number;
  card: {label: string} | null;
  test_money: boolean;
}

/** The driver's view of the books: money leaving the wallet is negative. */
export interface WalletTxn {
  id: string;
  user_id: string;
  kind: (typeof WALLET_TXN_KINDS)[number];
  amount_cents: number;
  status: WalletTxnStatus;
  vendor_id: string | null;
  business_name: string | null;
  service_type: string | null;
  /** The receipt that a payment, or a shop's refund, belongs to. */
  payment_id: string | null;
  /** A receipt number, or the card charge's reference. */
  external_ref: string;
  created_at: string;
}

export interface TopUp {
  amount_cents: number;
}

const walletTxn = shape<WalletTxn>({
  id,
  user_id: id,
  kind: oneOf(WALLET_TXN_KINDS),
  amount_cents: integer,
  status: oneOf(WALLET_TXN_STATUSES),
  vendor_id: id.allow(null),
  business_name: Joi.string().allow(null),
  service_type: Joi.string().allow(null),
  payment_id: id.allow(null),
  external_ref: Joi.string(),
  created_at: instant,
});

export const readWallet = endpoint({
  method: 'GET',
  path: '/wallet',
  access: 'driver',
  summary: 'The balance and the saved card',
  reply: shape<Wallet>({
    balance_cents: integer.min(0),
    pending_cents: integer.min(0),
    card: shape<{label: string}>({label: Joi.string()}).allow(null),
    test_money: Joi.boolean(),
  }),
});

export const listWalletTxns = endpoint({
  method: 'GET',
  path: '/wallet/transactions',
  access: 'driver',
  summary: 'Wallet transactions, newest first',
  query: pageQuery,
  reply: pageOf(walletTxn),
});

export const startCardSetup = endpoint({
  method: 'POST',
  path: '/wallet/card',
  access: 'driver',
  summary: 'Get the address of the page where a card is saved',
  reply: shape<{setup_url: string}>({setup_url: Joi.string()}),
  refusals: [walletRefusals.card_unavailable, accountRefusals.email_unproved],
});

export const topUp = endpoint({
  method: 'POST',
  path: '/wallet/topup',
  access: 'driver',
  summary:
    'Charge the saved card; a slow card answers `pending` and settles later',
  idempotent: true,
  body: shape<TopUp>({
    amount_cents: integer.min(MIN_TOPUP_CENTS).max(MAX_TOPUP_CENTS),
  }),
  reply: walletTxn,
  refusals: [
    walletRefusals.no_card,
    walletRefusals.card_declined,
    walletRefusals.card_unavailable,
    accountRefusals.email_unproved,
  ],
});
