import {prepared, type Runner} from '../database/prepared';
import type {TokenState} from './tokenRules';

export interface LockedToken extends TokenState {
  id: string;
  driver_id: string;
  /** Shared by all of one driver's tokens, so a batch sees its own debits. */
  wallet: {balance_cents: number};
}

// Wallets are locked in id order, so two batches cannot deadlock.
const lockWalletsOfTokens = prepared<
  {user_id: string; balance_cents: number; is_frozen: boolean},
  [tokenIds: string[]]
>(
  'lock_wallets_of_tokens',
  `select user_id, balance_cents, is_frozen from wallets
   where user_id = any(array(select driver_id from pay_tokens where id = any($1::uuid[])))
   order by user_id for no key update`,
);

const readTokens = prepared<Omit<LockedToken, 'wallet'>, [tokenIds: string[]]>(
  'read_pay_tokens',
  `select id, driver_id, expires_at, held_by, refusals, is_cancelled, payment_id
   from pay_tokens where id = any($1::uuid[])`,
);

/** Locks the wallets behind these codes, then reads the codes as the last holder left them. */
export async function lockTokens(
  tx: Runner,
  tokenIds: string[],
): Promise<Map<string, LockedToken>> {
  const [walletRows, tokens] = await Promise.all([
    lockWalletsOfTokens(tx, tokenIds),
    readTokens(tx, tokenIds),
  ]);
  const wallets = new Map(walletRows.map(wallet => [wallet.user_id, wallet]));
  const locked = new Map<string, LockedToken>();
  for (const token of tokens) {
    const wallet = wallets.get(token.driver_id);
    if (!wallet) continue;
    token.is_cancelled ||= wallet.is_frozen;
    locked.set(token.id, Object.assign(token, {wallet}));
  }
  return locked;
}

const updateTokens = prepared<never, [rows: string]>(
  'update_pay_tokens',
  `update pay_tokens t
   set expires_at = n.expires_at, held_by = n.held_by, refusals = n.refusals, payment_id = n.payment_id
   from json_to_recordset($1::text::json)
     as n (id uuid, expires_at timestamptz, held_by uuid, refusals smallint, payment_id uuid)
   where t.id = n.id`,
);

export async function saveTokens(
  tx: Runner,
  tokens: Iterable<LockedToken>,
): Promise<void> {
  const rows = Array.from(
    tokens,
    ({id, expires_at, held_by, refusals, payment_id}) => ({
      id,
      expires_at,
      held_by,
      refusals,
      payment_id,
    }),
  );
  if (rows.length > 0) await updateTokens(tx, JSON.stringify(rows));
}
