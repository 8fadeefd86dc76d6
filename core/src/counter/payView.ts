import type {PayCodeActivity, Payment} from '../api/payments';
import {SECOND_MS} from '../duration';

/** The next code is fetched this long before the one on screen dies. */
export const RENEW_AHEAD_MS = 10 * SECOND_MS;

export interface ShownCode {
  id: string;
  nonce: string;
  /** On the phone's steady timer, counted from when the code was asked for. */
  diesAt: number;
}

/** What the driver's phone knows during one visit to Pay. */
export interface PayVisit {
  code: ShownCode | null;
  activity: PayCodeActivity[];
  /** Codes seen unpaid in this visit. Only their payments are news. */
  watched: string[];
  /** Codes that the driver cancelled, or whose receipt they have seen. */
  dismissed: string[];
  /** A shop whose scan ended with no payment. */
  lapsedShop: string | null;
}

export type PayEvent =
  | {type: 'issued'; code: ShownCode}
  | {type: 'heard'; activity: PayCodeActivity[]}
  | {type: 'dismissed'; id: string}
  /** The code's time ran out, or the screen was put away. */
  | {type: 'dropped'};

export type PayView =
  | {name: 'waiting'}
  | {name: 'code'; code: ShownCode}
  | {name: 'scanned'; id: string; shop: string}
  | {name: 'paid'; id: string; payment: Payment};

export const NEW_VISIT: PayVisit = {
  code: null,
  activity: [],
  watched: [],
  dismissed: [],
  lapsedShop: null,
};

const including = (ids: string[], more: string[]): string[] => [
  ...new Set([...ids, ...more]),
];

export function advanceVisit(visit: PayVisit, event: PayEvent): PayVisit {
  switch (event.type) {
    case 'issued':
      return {
        ...visit,
        code: event.code,
        watched: including(visit.watched, [event.code.id]),
      };
    case 'heard': {
      const {activity} = event;
      const unpaid = activity.filter(code => !code.payment);
      return {
        ...visit,
        activity,
        watched: including(
          visit.watched,
          unpaid.map(code => code.id),
        ),
        lapsedShop: lapsedShopAfter(visit, activity),
      };
    }
    case 'dismissed':
      return {
        ...visit,
        dismissed: including(visit.dismissed, [event.id]),
        lapsedShop: null,
      };
    case 'dropped':
      return {...visit, code: null};
  }
}

function lapsedShopAfter(
  visit: PayVisit,
  activity: PayCodeActivity[],
): string | null {
  const before = payViewOf(visit);
  if (before.name !== 'scanned') return visit.lapsedShop;
  const now = activity.find(code => code.id === before.id);
  return now?.state === 'ended' ? before.shop : null;
}

/** Any recent code may be the one that a shop scanned, not only the one on screen. */
export function payViewOf(visit: PayVisit): PayView {
  const current = visit.activity.filter(
    ({id}) => !visit.dismissed.includes(id),
  );
  for (const {id, payment} of current) {
    if (payment && visit.watched.includes(id)) {
      return {name: 'paid', id, payment};
    }
  }
  for (const {id, state, business_name: shop} of current) {
    if (state === 'scanned' && shop) return {name: 'scanned', id, shop};
  }

  const {code} = visit;
  const spent =
    !code ||
    visit.dismissed.includes(code.id) ||
    visit.activity.some(({id, state}) => id === code.id && state !== 'ready');
  return spent ? {name: 'waiting'} : {name: 'code', code};
}
