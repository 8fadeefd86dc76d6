import {addCar} from '../garage/support';
import {ok} from '../support/client';

const INTERVAL = {service_type: 'Oil', every_mi: 5_000};
const SERVICE = {
  service_type: 'Wash',
  done_on: '2026-01-06',
  odometer_mi: 20_000,
};

/** A request to the record that `make` returns the path of. */
const to =
  make =>
  (suffix = '', body = undefined) =>
  async server => {
    const car = await addCar(server, 30_000);
    return {owner: car.owner, path: `${await make(car)}${suffix}`, body};
  };

const vehicle = to(car => car.path);
const reading = to(async car => `/mileage/${(await ok(car.log(30_100))).id}`);
const interval = to(
  async car => `/intervals/${(await car.addInterval(INTERVAL)).id}`,
);
const service = to(async car => {
  const {id} = await ok(car.owner.post(`${car.path}/services`, SERVICE));
  return `/services/${id}`;
});

export default {
  'GET /vehicles/:id': vehicle(),
  'PATCH /vehicles/:id': vehicle('', {nickname: 'Blue'}),
  'DELETE /vehicles/:id': vehicle(),
  'GET /vehicles/:id/mileage': vehicle('/mileage'),
  'POST /vehicles/:id/mileage': vehicle('/mileage', {odometer_mi: 30_100}),
  'GET /vehicles/:id/intervals': vehicle('/intervals'),
  'POST /vehicles/:id/intervals': vehicle('/intervals', INTERVAL),
  'GET /vehicles/:id/services': vehicle('/services'),
  'POST /vehicles/:id/services': vehicle('/services', SERVICE),
  'GET /mileage/:id': reading(),
  'PATCH /mileage/:id': reading('', {odometer_mi: 30_110}),
  'DELETE /mileage/:id': reading(),
  'GET /intervals/:id': interval(),
  'GET /intervals/:id/forecast': interval('/forecast'),
  'PATCH /intervals/:id': interval('', {est_cost_cents: 100}),
  'DELETE /intervals/:id': interval(),
  'GET /services/:id': service(),
  'PATCH /services/:id': service('', {cost_cents: 100}),
  'DELETE /services/:id': service(),
};
