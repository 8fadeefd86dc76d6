import {DAY_MS} from '@vms/core/duration';
import {expect, test} from 'vitest';
import {see, tap} from '../support/actions';
import {seeFigure} from '../support/counter';
import {usePhones} from '../support/phones';

const {server, openPhone} = usePhones();

async function expectStanding(phone, amounts: Record<string, string>) {
  await phone.reload();
  for (const [title, amount] of Object.entries(amounts)) {
    const row = phone.getByText(title, {exact: true}).locator('../..');
    expect(await row.innerText()).toContain(amount);
  }
}

test('a payment is held, becomes payable, is sent and comes back', async () => {
  const driver = await server.driver({balanceCents: 20_000});
  const shop = await server.shop();
  await shop.sellTo(driver, 4500);
  await shop.sellTo(driver, 8000);
  const phone = await openPhone({as: shop});
  await see(phone, 'Bank details needed');
  await tap(phone, 'History');
  await see(phone, 'No payouts yet');
  await expectStanding(phone, {Held: '$125.00', Payable: '$0.00'});

  server.clock.advance(7 * DAY_MS);
  await shop.sellTo(driver, 1000);
  await expectStanding(phone, {Held: '$10.00', Payable: '$125.00'});

  await server.operator('vendors set-bank', {
    email: shop.email,
    routing: '123456780',
    account: '00012345678',
  });
  const {run} = await server.operator('payouts run');
  await expectStanding(phone, {Payable: '$0.00', 'Being sent': '$125.00'});
  await server.operator('payouts sent', {run: run.id});
  await expectStanding(phone, {Sent: '$125.00'});
  await server.operator('payouts returned', {
    trace: run.payouts[0].trace,
    code: 'R02',
  });
  await expectStanding(phone, {
    Payable: '$125.00',
    Sent: '$0.00',
    Returned: '$125.00',
  });

  await tap(phone, 'History');
  await tap(phone, /2 payments/);
  await see(phone, /R02/);
  await see(phone, 'Ending 5678');
  await tap(phone, /\+\$80\.00/);
  await seeFigure(phone, 'receipt-total', '$80.00');
  await see(phone, 'The 7 days for a refund have passed.');
});
