import {ok} from './client';

/** The card has been collected from its page, so later calls ask the processor nothing about it. */
export async function driverWithCard(server, testCard = 'approves', form?) {
  const driver = await server.driver(form);
  await driver.saveCard(testCard);
  await ok(driver.get('/wallet'));
  return driver;
}

export const topUp = (driver, amount_cents: unknown, headers?) =>
  driver.post('/wallet/topup', {amount_cents}, headers);

export const txns = async driver =>
  (await ok(driver.get('/wallet/transactions'))).items;

export const notices = async driver =>
  (await ok(driver.get('/notifications'))).items;
