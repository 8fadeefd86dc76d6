import {expect, test} from 'vitest';
import {ok, withKey} from '../support/client';
import {useTestServer} from '../support/server';
import {deleteAccount, letterBox} from './support';

const server = useTestServer({adapters: {mail: letterBox()}});

test("a resent charge is still found paid once the driver's name is erased from it", async () => {
  const driver = await server.driver({balanceCents: 10_000});
  const shop = await server.shop();
  const key = withKey();
  const charge = {
    nonce: await driver.payCode(),
    service_type: 'Tyres for Sample Driver',
    amount_cents: 4_500,
  };
  const {id} = await ok(shop.post('/charges', charge, key));
  await deleteAccount(driver);

  const replayed = await ok(shop.post('/charges', charge, key));
  expect(replayed.id).toBe(id);
  expect(replayed.service_type).not.toContain('Sample');
});
