import {expect, test} from 'vitest';
import {button, see, seeBalance, tap} from '../support/actions';
import {codeOn} from '../support/counter';
import {usePhones} from '../support/phones';

const {server, openPhone} = usePhones();

test('check 12: offline, Pay says "Connect to pay" and shows no code', async () => {
  const driver = await server.driver({balanceCents: 4000});
  const phone = await openPhone({as: driver});
  await seeBalance(phone, '$40.00');

  await phone.context().setOffline(true);
  await tap(phone, 'Pay');
  await see(phone, 'Connect to pay');
  expect(await phone.getByTestId('pay-code').count()).toBe(0);
  expect(await button(phone, 'Top up').last().isDisabled()).toBe(true);

  await phone.context().setOffline(false);
  const shop = await server.shop();
  expect((await shop.scan(await codeOn(phone))).status).toBe(200);
});
