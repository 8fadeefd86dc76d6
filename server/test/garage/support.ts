import {randomUUID} from 'node:crypto';
import {SECOND_MS} from '@vms/core/duration';
import {absorb, hasMoreToSync, syncRequest} from '@vms/core/garage/replicaSync';
import {sql} from 'kysely';
import {testPhone} from '../../../core/test/garage/phone';
import {ok} from '../support/client';

export const CAR = {make: 'Sample', model: 'Sedan', year: 2020};

/** A vehicle of this driver, or of a new one, with shorthands for its routes. */
export async function addCar(
  server,
  odometer_mi: number,
  {driver = undefined, ...form} = {},
) {
  const owner = driver ?? (await server.driver());
  const {id} = await ok(
    owner.post('/vehicles', {...CAR, odometer_mi, ...form}),
  );
  const path = `/vehicles/${id}`;
  const list = async (name: string) =>
    (await ok(owner.get(`${path}/${name}?limit=200`))).items;
  return {
    id,
    path,
    owner,
    read: () => ok(owner.get(path)),
    log: (miles: number, more = {}) =>
      owner.post(`${path}/mileage`, {odometer_mi: miles, ...more}),
    readings: () => list('mileage'),
    services: () => list('services'),
    intervals: () => list('intervals'),
    addInterval: fields =>
      ok(owner.post(`${path}/intervals`, {service_type: 'Oil', ...fields})),
    interval: ({id: intervalId}) => ok(owner.get(`/intervals/${intervalId}`)),
    markDone: (intervals, done_on: string, miles: number, more = {}) =>
      owner.post(`${path}/services`, {
        interval_ids: intervals.map(each => each.id),
        done_on,
        odometer_mi: miles,
        ...more,
      }),
    async notices(kind = 'service_due') {
      const {items} = await ok(owner.get('/notifications?limit=200'));
      return items.filter(notice => notice.kind === kind);
    },
  };
}

/** The error code of a reply, or nothing if it succeeded. */
export async function refusalOf(reply) {
  return (await reply).body.error;
}

/** A phone signed in as this driver. `skewMs` is how fast its clock is. */
export function syncingPhone(server, driver, {skewMs = 0} = {}) {
  const clock = {now: () => new Date(server.clock.now().getTime() + skewMs)};
  const phone = Object.assign(testPhone(clock, driver.user.time_zone), {
    /** Sends a request, and returns a function that takes in its reply. */
    async send(request = syncRequest(phone.replica)) {
      const reply = await ok(driver.post('/sync', request));
      return () => {
        phone.replica = absorb(phone.replica, request, reply, randomUUID);
        phone.open();
        return reply;
      };
    },
    setSkew(ms: number) {
      skewMs = ms;
      phone.open();
    },
    async sync() {
      do (await phone.send())();
      while (hasMoreToSync(phone.replica));
    },
  });
  return phone;
}

/** Copies every garage table, and returns a function that puts the copy back. */
export async function backUp(server) {
  const run = async query => (await query.execute(server.db)).rows;
  const tables = await run(sql`
    select tablename as name from pg_tables where tablename like 'garage%'
    order by tablename <> 'garages'`);
  for (const table of tables) {
    [{rows: table.rows}] = await run(sql`
      select coalesce(jsonb_agg(t), '[]')::text as rows from ${sql.table(table.name)} t`);
  }
  server.clock.advance(SECOND_MS);
  return async () => {
    await run(sql`delete from garages`);
    for (const {name, rows} of tables) {
      await run(sql`
        insert into ${sql.table(name)}
        select * from jsonb_populate_recordset(null::${sql.table(name)}, ${rows}::text::jsonb)`);
    }
  };
}
