import {startSession} from '../../src/accounts/sessions';
import {DatabaseUnavailable} from '../../src/database/pool';
import {PlainError} from '../../src/lib/plainError';
import {newDriver, newShop, HOUR} from './model';

const SHOP_COUNT = 4;
const SIGN_IN_EVERY = 60 * 24 * HOUR;

function seededDice(seed: number) {
  let state = Math.imul(seed, 0x9e3779b1);
  const fraction = () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
  const between = (low: number, high: number) =>
    low + Math.floor(fraction() * (high - low + 1));
  const chance = (odds: number) => fraction() < odds;
  const pick = items => items[between(0, items.length - 1)];
  return {
    between,
    chance,
    pick,
    /** Mostly one of the last few, which are the ones still in play. */
    recent: (items, few: number) =>
      pick(chance(0.9) ? items.slice(-few) : items),
  };
}

/** The accounts, each both a record of the model and a client of the real server, and what they have made. */
export async function createWorld(server, seed: number, driverCount: number) {
  const now = () => server.clock.now().getTime();
  const drivers = [];
  const shops = [];
  while (drivers.length < driverCount) {
    const account = await server.driver();
    await account.saveCard();
    drivers.push({...newDriver(), id: account.id});
  }
  while (shops.length < SHOP_COUNT) {
    const {id, email} = await server.shop();
    shops.push({...newShop(), id, email});
  }

  async function signedIn(account) {
    if (!(now() < account.signInAgainAt)) {
      account.token = await startSession(
        server.db,
        account.id,
        server.clock.now(),
      );
      account.signInAgainAt = now() + SIGN_IN_EVERY;
    }
    return {authorization: `Bearer ${account.token}`};
  }

  let keyCount = 0;
  return {
    server,
    dice: seededDice(seed),
    now,
    drivers,
    shops,
    codes: [],
    sales: [],
    disputed: [],
    runs: [],
    sent: [],
    unanswered: [],
    newKey: () => `key-${(keyCount += 1)}`,

    /** The whole HTTP stack but the socket. */
    async call(account, method: string, url: string, payload?, key?: string) {
      const response = await server.http.inject({
        method,
        url,
        payload,
        headers: {
          ...(await signedIn(account)),
          ...(key && {'idempotency-key': key}),
        },
      });
      const body = response.json();
      return response.statusCode === 200 ? {reply: body} : {error: body.error};
    },

    operate: (name: string, input = {}) =>
      server.operator(name, input).then(
        reply => ({reply}),
        error => {
          if (error instanceof PlainError) return {error: 'refused'};
          if (error instanceof DatabaseUnavailable)
            return {error: 'unavailable'};
          throw error;
        },
      ),
  };
}
