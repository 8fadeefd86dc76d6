import {milesBetween} from '@vms/core/roadside/distance';
import {afterAll, beforeEach, describe, expect, test} from 'vitest';
import {ok} from '../support/client';
import {useTestServer} from '../support/server';
import {reply, startStandIn} from '../support/standIn';

function resolverOn(server) {
  let driver;
  return async (address, more) =>
    (driver ??= await server.driver()).post('/geo/resolve', {address, ...more});
}

describe('with only the gazetteer', () => {
  const resolve = resolverOn(useTestServer());

  test.each([
    ['80202', 'Denver, CO 80202'],
    [' 80202-1234 ', 'Denver, CO 80202'],
    ['802021234', 'Denver, CO 80202'],
    ['８０２０２', 'Denver, CO 80202'],
    ['02108', 'Boston, MA 02108'],
    ['Denver, CO 80202, USA', 'Denver, CO 80202'],
    ['Denver 80202', 'Denver, CO 80202'],
    ['100 Sample Ct 80202', 'Denver, CO 80202'],
    ['Denver, CO 10001', 'Denver, CO'],
    ['denver co', 'Denver, CO'],
    ['DENVER,\u00a0Colorado.', 'Denver, CO'],
    ['10001 Sample St Denver CO', 'Denver, CO'],
    ['Sample Mall, Denver, CO', 'Denver, CO'],
    ['St. Louis, MO', 'Saint Louis, MO'],
    ['St.Louis MO', 'Saint Louis, MO'],
    ['Ft Worth, Texas', 'Fort Worth, TX'],
    ['New York City', 'New York, NY'],
    ['New York, New York', 'New York, NY'],
    ['Winston Salem, N.C.', expect.stringMatching(/^Winston.Salem, NC$/)],
    ['McLean, VA', expect.stringMatching(/^Mc ?Lean, VA$/)],
    ['Coeur d’Alene, ID', expect.stringMatching(/^Coeur D.Alene, ID$/i)],
    ['San José, CA', 'San Jose, CA'],
    ['Washington, D.C.', 'Washington, DC'],
    ['Charleston West Virginia', 'Charleston, WV'],
    ['N. Las Vegas, NV', 'North Las Vegas, NV'],
    ['Albuquerque', 'Albuquerque, NM'],
  ])('%j is found', async (address, label) => {
    const place = await ok(resolve(address));
    expect(place).toMatchObject({label, source: 'geonames'});
    expect(place.precision).toBe(/\d/.test(place.label) ? 'zip' : 'city');
  });

  test('a city and its downtown ZIP code are near the state capitol', async () => {
    const capitol = {lat: 39.7392, lon: -104.9849};
    expect(milesBetween(await ok(resolve('80203')), capitol)).toBeLessThan(1);
    expect(milesBetween(await ok(resolve('Denver, CO')), capitol)).toBeLessThan(
      3,
    );
  });

  test.each([
    ['00000', 'place_not_found'],
    ['09001', 'place_not_found'],
    ['8020', 'place_not_found'],
    ['10001 Sample Street', 'place_not_found'],
    ['Upper Denver, CO', 'place_not_found'],
    ['Oregon', 'place_not_found'],
    ['?!', 'place_not_found'],
    ['Springfield', 'place_ambiguous'],
  ])('%j is a message, not a position', async (address, error) => {
    const {status, body} = await resolve(address);
    expect([status, body]).toEqual([422, {error, message: expect.any(String)}]);
  });
});

describe('with a geocoder', async () => {
  const geocoder = await startStandIn();
  const resolve = resolverOn(
    useTestServer({env: {GEOCODER_URL: geocoder.url}}),
  );
  const STREET = '12 Sample St #4 & Co, Denver, CO';
  const match = {
    lat: '39.7511',
    lon: '-104.9972',
    display_name: '12, Sample Street',
    place_rank: 30,
    licence: 'ODbL',
  };
  afterAll(geocoder.close);
  beforeEach(() => {
    geocoder.asked.length = 0;
  });

  test.each([
    [30, 'address'],
    [26, 'street'],
    [16, 'area'],
  ])('rank %i has the precision %s', async (place_rank, precision) => {
    geocoder.answer = reply([{...match, place_rank}]);
    expect(await ok(resolve(STREET))).toEqual({
      lat: 39.7511,
      lon: -104.9972,
      precision,
      label: match.display_name,
      source: 'openstreetmap',
    });
    expect(geocoder.asked[0].pathname).toBe('/search');
    expect(Object.fromEntries(geocoder.asked[0].searchParams)).toEqual({
      q: STREET,
      format: 'jsonv2',
      countrycodes: 'us',
      limit: '1',
    });
  });

  test('ZIP codes, cities and coarse questions never reach it', async () => {
    await ok(resolve('80202'));
    await ok(resolve('Denver, CO 80202'));
    expect((await ok(resolve(STREET, {coarse: true}))).label).toBe(
      'Denver, CO',
    );
    expect(geocoder.asked).toEqual([]);
  });

  test.each([
    ['no match', reply([]), 422],
    ['a 503', reply({error: {code: 503, message: 'Unavailable'}}, 503), 424],
    ['a page of HTML', reply('<html>'), 424],
    ['a match with no position', reply([{...match, lat: ''}]), 424],
  ])(
    '%s falls back to the city, or is refused',
    async (_name, answer, status) => {
      geocoder.answer = answer;
      expect(await ok(resolve(STREET))).toMatchObject({
        precision: 'city',
        label: 'Denver, CO',
      });
      expect((await resolve('12 Sample St')).status).toBe(status);
    },
  );
});
