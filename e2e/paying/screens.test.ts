import {DAY_MS} from '@vms/core/duration';
import {test} from 'vitest';
import {expectAccessible} from '../support/accessibility';
import {
  button,
  choose,
  fillIn,
  screenshot,
  see,
  seeNo,
  tap,
} from '../support/actions';
import {showToCamera} from '../support/camera';
import {
  charge,
  chargeButton,
  codeOn,
  enterBill,
  lose,
  meetAtCounter,
  scan,
} from '../support/counter';
import {usePhones} from '../support/phones';

const phones = usePhones();
const {server} = phones;

const LOOKS = [
  {look: 'light', dark: false, small: false},
  {
    look: 'dark-small',
    dark: true,
    small: true,
    shopForm: {
      business_name:
        'Sample Garage, Tires and Transmission Specialists of the Valley',
    },
  },
];

const checker = look => async (page, name) => {
  await screenshot(page, `${name}-${look}`);
  await expectAccessible(page);
};

test.for(LOOKS)(
  'the screens of a sale are accessible: $look',
  async ({look, ...options}) => {
    const check = checker(look);
    const {driverPhone, shopPhone} = await meetAtCounter(
      phones,
      60_000,
      options,
    );
    await check(driverPhone, 'pay');
    await button(shopPhone, 'Turn the torch on').waitFor();
    await check(shopPhone, 'scan');

    const photo = await scan(shopPhone, driverPhone);
    await see(driverPhone, /^Scanned by/);
    await check(driverPhone, 'pay-scanned');
    await enterBill(shopPhone, '820');
    await check(shopPhone, 'charge-split');

    const {mend} = await lose('reply', shopPhone, '**/charges');
    await chargeButton(shopPhone).click();
    await see(shopPhone, 'Checking, do not charge again');
    await check(shopPhone, 'checking');
    await see(driverPhone, 'Paid $500.00');
    await check(driverPhone, 'paid');
    mend();
    await button(shopPhone, 'Scan next code').click({trial: true});
    await check(shopPhone, 'received');

    await tap(shopPhone, 'Scan next code');
    await showToCamera(shopPhone, photo);
    await see(shopPhone, /^This code was already used/);
    await check(shopPhone, 'scan-refused');
    await tap(driverPhone, 'Show next code');
    await scan(shopPhone, driverPhone);
    await check(shopPhone, 'charge-rest');
    await charge(shopPhone, '320');
    await button(shopPhone, /^Try again/).click({trial: true});
    await check(shopPhone, 'refused');

    await tap(driverPhone, 'Cancel this scan');
    await codeOn(driverPhone);
    await driverPhone.context().setOffline(true);
    await see(driverPhone, 'Connect to pay');
    await check(driverPhone, 'pay-offline');

    await tap(shopPhone, 'End sale');
    await tap(shopPhone, 'End sale');
    await shopPhone.evaluate(() => (window.camera.denied = true));
    await tap(shopPhone, 'Scan');
    await see(shopPhone, 'Allow the camera to scan');
    await check(shopPhone, 'camera-denied');
    await tap(shopPhone, 'Type the code');
    await button(shopPhone, 'Continue').click({trial: true});
    await check(shopPhone, 'type-code');
  },
);

test.for(LOOKS)(
  "receipts and the shop's books are accessible: $look",
  async ({look, shopForm, ...options}) => {
    const check = checker(look);
    const driver = await server.driver({balanceCents: 200_000});
    const shop = await server.shop(shopForm);
    await shop.sellTo(driver, 31_250);
    server.clock.advance(8 * DAY_MS);
    await server.operator('vendors set-bank', {
      email: shop.email,
      routing: '123456780',
      account: '00012345678',
    });
    const {run} = await server.operator('payouts run');
    await server.operator('payouts sent', {run: run.id});
    await shop.sellTo(driver, 8999);
    const payment = await shop.sellTo(driver, 45_000);
    await shop.post(`/payments/${payment.id}/refunds`, {amount_cents: 40_500});

    const driverPhone = await phones.openPhone({as: driver, ...options});
    await tap(driverPhone, /-\$89\.99/);
    await see(driverPhone, 'Savings wallet');
    await check(driverPhone, 'receipt');
    await tap(driverPhone, 'Report a problem');
    await choose(driverPhone, 'Wrong amount');
    await fillIn(driverPhone, {'What happened?': 'I was quoted $79.99.'});
    await check(driverPhone, 'report');
    await tap(driverPhone, 'Send report');
    await see(driverPhone, 'Problem reported');
    await seeNo(driverPhone, 'Report sent');
    await check(driverPhone, 'receipt-disputed');

    const shopPhone = await phones.openPhone({as: shop, ...options});
    await see(shopPhone, 'Part refunded');
    await check(shopPhone, 'shop-home');
    await tap(shopPhone, /Part refunded/);
    await see(shopPhone, 'Total after refunds');
    await check(shopPhone, 'receipt-refunded');
    await tap(shopPhone, 'Refund');
    await button(shopPhone, 'Refund $45.00').click({trial: true});
    await check(shopPhone, 'refund');
    await tap(shopPhone, 'Close');
    await tap(shopPhone, 'Back');

    await tap(shopPhone, 'See all');
    await button(shopPhone, 'Day before').waitFor();
    await see(shopPhone, 'Under review');
    await check(shopPhone, 'payments');
    await tap(shopPhone, 'Find a receipt');
    await fillIn(shopPhone, {'Receipt number': payment.receipt_number});
    await see(shopPhone, 'Part refunded');
    await check(shopPhone, 'find-receipt');
    await shopPhone.reload();

    await shopPhone.getByText(/^In total/).scrollIntoViewIfNeeded();
    await check(shopPhone, 'shop-payouts');
    await tap(shopPhone, 'History');
    await see(shopPhone, '1 payment');
    await check(shopPhone, 'payouts');
    await tap(shopPhone, /1 payment/);
    await see(shopPhone, '+$312.50');
    await check(shopPhone, 'payout');
  },
);
