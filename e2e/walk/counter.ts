import {
  button,
  choose,
  fillIn,
  openTab,
  see,
  seeNo,
  tap,
} from '../support/actions';
import {fitCamera} from '../support/camera';
import {chargeButton, codeOn, enterBill, lose} from '../support/counter';
import {ok} from '../../server/test/support/client';
import {busyShop, longNamedShop, settledDriver} from './people';
import {stopAt} from './stop';

export async function paying({server, openPhone}) {
  const shop = await longNamedShop(server);
  const {driver} = await settledDriver(server);
  const phone = await openPhone({as: driver});
  await tap(phone, 'Pay');
  await stopAt(phone, 'pay', phone.getByTestId('pay-code'));
  const nonce = await codeOn(phone);
  await ok(shop.scan(nonce));
  await stopAt(phone, 'pay-scanned', 'Cancel this scan');
  await ok(shop.charge(nonce, 48_999));
  await stopAt(phone, 'paid', 'Done');

  await tap(phone, 'View receipt');
  await stopAt(phone, 'receipt', 'Report a problem');
  await tap(phone, 'Mark service done');
  await stopAt(phone, 'which-car', /Hatchback/);
  await tap(phone, 'Close');
  await tap(phone, 'Report a problem');
  await choose(phone, 'Wrong amount');
  await fillIn(phone, {'What happened?': 'I was quoted $379.99.'});
  await stopAt(phone, 'report', 'Send report', 'What happened?');
  await tap(phone, 'Send report');
  await see(phone, 'Problem reported');
  await seeNo(phone, 'Report sent');
  await stopAt(phone, 'receipt-disputed', 'Withdraw report');

  await phone.reload();
  await openTab(phone, 'Wallet');
  await stopAt(phone, 'wallet', 'Top up');
  await tap(phone, 'Top up');
  await choose(phone, '$50');
  await stopAt(phone, 'top-up', 'Top up $50.00', 'Amount');
  await tap(phone, 'Close');
  await phone.context().setOffline(true);
  await tap(phone, 'Pay');
  await stopAt(phone, 'pay-offline', phone.getByText('Connect to pay'));
}

export async function charging({server, openPhone}) {
  const driver = await server.driver({balanceCents: 60_000});
  const phone = await openPhone({
    as: await longNamedShop(server),
    prepare: fitCamera,
  });
  async function typeFreshCode() {
    await fillIn(phone, {'Pay code': await driver.payCode()});
    await tap(phone, 'Continue');
    await see(phone, 'Code accepted');
  }

  await tap(phone, 'Scan');
  await button(phone, 'Turn the flashlight on').waitFor();
  await stopAt(phone, 'scan', 'Type the code');
  await tap(phone, 'Type the code');
  await stopAt(phone, 'type-code', 'Continue', 'Pay code');
  await typeFreshCode();
  await enterBill(phone, '820');
  await stopAt(phone, 'charge', chargeButton(phone), 'Amount');

  const {mend} = await lose('reply', phone, '**/charges');
  await chargeButton(phone).click();
  await stopAt(phone, 'checking', phone.getByText(/^Checking, do not/));
  mend();
  await stopAt(phone, 'received', 'Scan next code');

  await phone.evaluate(() => (window.camera.denied = true));
  await tap(phone, 'Scan next code');
  await see(phone, 'Allow the camera to scan');
  await stopAt(phone, 'camera-denied', 'Type the code');
  await tap(phone, 'Type the code');
  await typeFreshCode();
  await stopAt(phone, 'charge-rest', chargeButton(phone), 'Service');
  await chargeButton(phone).click();
  await stopAt(phone, 'refused', /^Try again/);
}

export async function shopBooks({server, openPhone}) {
  const {shop, payment} = await busyShop(server);
  const phone = await openPhone({as: shop});
  await see(phone, 'Part refunded');
  await stopAt(phone, 'shop-home', 'Scan');
  await tap(phone, /Part refunded/);
  await stopAt(phone, 'receipt-refunded', 'Refund');
  await tap(phone, 'Refund');
  await stopAt(phone, 'refund', 'Refund $45.00', 'Amount to refund');
  await tap(phone, 'Close');
  await tap(phone, 'Back');

  await stopAt(
    phone,
    'payout-standing',
    phone.getByText('Payable', {exact: true}),
  );
  await tap(phone, 'History');
  await stopAt(phone, 'payouts', /1 payment/);
  await tap(phone, /1 payment/);
  await stopAt(phone, 'payout', /\+\$312\.50/);
  await tap(phone, 'Back');
  await tap(phone, 'Back');

  await tap(phone, 'See all');
  await stopAt(phone, 'payments', 'Day before');
  await tap(phone, 'Find a receipt');
  await fillIn(phone, {'Receipt number': payment.receipt_number});
  await stopAt(phone, 'find-receipt', /Part refunded/, 'Receipt number');
}
