import {accountRefusals, type SignUp} from '@vms/core/api/accounts';
import {v7 as uuidv7} from 'uuid';
import {Refusal} from '../http/refusal';
import {openWallet} from '../ledger/wallets';
import type {Services} from '../services';
import {hashPassword} from './passwords';

export async function createAccount(
  {db, clock}: Services,
  form: SignUp,
): Promise<string> {
  const {
    email,
    role,
    display_name,
    time_zone = 'UTC',
    business_name = '',
    lat = null,
    lon = null,
  } = form;
  const id = uuidv7();
  const password_hash = await hashPassword(form.password);

  await db.transaction().execute(async tx => {
    const created = await tx
      .insertInto('users')
      .values({
        id,
        role,
        email,
        password_hash,
        display_name,
        time_zone,
        created_at: clock.now(),
      })
      .onConflict(conflict => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!created)
      throw new Refusal(accountRefusals.email_taken, {field: 'email'});

    if (role === 'driver') await openWallet(tx, id);
    else
      await tx
        .insertInto('vendors')
        .values({id, business_name, lat, lon, status: 'pending'})
        .execute();
  });
  return id;
}
