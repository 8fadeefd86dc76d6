import {ok} from '../support/client';

export const NO_MONEY = {
  refunded_cents: 0,
  on_its_way_cents: 0,
  owed_cents: 0,
  settled_cents: 0,
  undecided_cents: 0,
};

export const deleteAccount = account => ok(account.delete('/me'));

export const topUp = (driver, amount_cents: number) =>
  ok(driver.post('/wallet/topup', {amount_cents}));

/** What the deleted account's own phone would be told now. */
export const outcomeFor = async (server, {token}) =>
  (await ok(server.nobody.post('/auth/deletion', {token}))).deletion;

export const contactOf = async (server, {id}) =>
  (await server.operator('deletions show', {id})).contact;

export async function finishAfter(server, ms: number) {
  server.clock.advance(ms);
  await server.runJob('settle-card-charges');
  await server.runJob('finish-deletions');
}

/** Takes the place of the mail server. `lettersTo` gives the texts, oldest first. */
export function letterBox() {
  const sent = [];
  const box = {
    isDown: false,
    async send(mail) {
      if (box.isDown) throw new Error('The mail was not sent');
      sent.push(mail);
    },
    lettersTo: ({email}) =>
      sent.filter(mail => mail.to === email).map(mail => mail.text),
  };
  return box;
}
