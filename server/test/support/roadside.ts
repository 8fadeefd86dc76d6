import {METRES_PER_MILE, travelled} from '@vms/core/roadside/distance';
import {ok} from './client';

let spotsMade = 0;

/** Far from every other test's spot, and off the centre of its grid cell. */
export function newSpot() {
  spotsMade += 1;
  return {lat: 39.73921, lon: -124.99037 + spotsMade};
}

export const milesFrom = (spot, miles: number, bearing = 0) =>
  travelled(spot, miles * METRES_PER_MILE, bearing);

/** A driver who is opted in and available at `position`. */
export async function helperAt(server, position, options = {}) {
  const {equipment = ['jumper_cables'], ...form} = options;
  const driver = await server.driver({display_name: 'Helper Sample', ...form});
  const offer = (change = {}) =>
    ok(
      driver.put('/helper-profile', {
        opted_in: true,
        available: true,
        equipment,
        last_lat: position.lat,
        last_lon: position.lon,
        ...change,
      }),
    );
  await offer();
  return {
    ...driver,
    offer,
    moveTo: to => ok(driver.put('/helper-profile/position', to)),
    nearby: async () => (await ok(driver.get('/assists/nearby'))).items,
  };
}

/** A driver with an open request, for a dead battery unless told otherwise. */
export async function strandedAt(server, spot, options = {}) {
  const {display_name = 'Stranded Sample', ...request} = options;
  const driver = await server.driver({display_name});
  const assist = await ok(
    driver.post('/assists', {
      problem_type: 'dead_battery',
      ...spot,
      ...request,
    }),
  );
  const path = `/assists/${assist.id}`;
  return {...driver, assist, path, status: () => ok(driver.get(path))};
}

/** A request two miles from a helper, who has taken the given steps. */
export async function assistAfter(server, steps: string[] = [], request = {}) {
  const spot = newSpot();
  const helper = await helperAt(server, milesFrom(spot, 2));
  const driver = await strandedAt(server, spot, request);
  for (const step of steps) await ok(helper.post(`${driver.path}/${step}`));
  return {spot, helper, driver, path: driver.path};
}
