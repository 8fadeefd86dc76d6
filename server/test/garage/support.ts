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
