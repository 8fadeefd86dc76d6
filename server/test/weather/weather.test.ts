import {MINUTE_MS} from '@vms/core/duration';
import {afterAll, beforeEach, expect, onTestFinished, test} from 'vitest';
import {ok} from '../support/client';
import {startTestServer, useTestServer} from '../support/server';
import {openMeteoAnswer, reply, startStandIn} from '../support/standIn';

const source = await startStandIn();
const server = useTestServer({env: {WEATHER_URL: source.url}});
const DENVER = '/weather?lat=39.7392&lon=-104.9903';
const UNAVAILABLE = {status: 424, body: {error: 'weather_unavailable'}};
const good = openMeteoAnswer();
let driver;

afterAll(source.close);
beforeEach(async () => {
  driver ??= await server.driver();
  server.clock.advance(16 * MINUTE_MS);
  source.asked.length = 0;
  source.answer = reply(good);
});

test('the source is asked about a coarse place in US units, and five days come back', async () => {
  const weather = await ok(driver.get(DENVER));
  expect(source.asked[0].pathname).toBe('/v1/forecast');
  expect(Object.fromEntries(source.asked[0].searchParams)).toMatchObject({
    latitude: '39.7',
    longitude: '-105',
    temperature_unit: 'fahrenheit',
    wind_speed_unit: 'mph',
    precipitation_unit: 'inch',
    timezone: 'auto',
    forecast_days: '5',
  });
  expect(weather).toMatchObject({
    current: {
      temperature_f: 41.4,
      feels_like_f: 36.2,
      wind_mph: 7.9,
      sky: 'partly_cloudy',
    },
    is_sample: false,
    fetched_at: server.clock.now().toISOString(),
  });
  expect(weather.days.map(({sky}) => sky)).toEqual([
    'partly_cloudy',
    'rain',
    'overcast',
    'snow',
    'clear',
  ]);
  expect(weather.days[1]).toEqual({
    day: '2027-01-07',
    sky: 'rain',
    high_f: 47.8,
    low_f: 38,
    precipitation_percent: 80,
    precipitation_in: 0.41,
    wind_mph: 18,
  });
});

test('one answer serves a whole cell for 15 minutes', async () => {
  const [first] = await Promise.all([
    ok(driver.get(DENVER)),
    ok(driver.get(DENVER)),
  ]);
  server.clock.advance(14 * MINUTE_MS);
  expect(await ok(driver.get('/weather?lat=39.66&lon=-105.04'))).toEqual(first);
  expect(source.asked).toHaveLength(1);

  server.clock.advance(2 * MINUTE_MS);
  expect((await ok(driver.get(DENVER))).fetched_at).not.toBe(first.fetched_at);
});

test('what the source does not know stays unknown, and days gone by are dropped', async () => {
  const {precipitation_probability_max, ...daily} =
    openMeteoAnswer('2027-01-05').daily;
  source.answer = reply({
    ...good,
    current: {...good.current, weather_code: 42, wind_speed_10m: null},
    daily: {...daily, temperature_2m_min: [1, null]},
  });
  const {current, days} = await ok(driver.get(DENVER));
  expect(current).toMatchObject({sky: null, wind_mph: null});
  expect(days).toHaveLength(4);
  expect(days[0]).toMatchObject({
    day: '2027-01-06',
    low_f: null,
    precipitation_percent: null,
  });
});

test.each([
  ['nulls', reply({...good, current: {...good.current, temperature_2m: null}})],
  ['a bare nan', reply(JSON.stringify(good).replace('41.4', 'nan'))],
  [
    'a body cut short',
    response => response.write('{"latitude":', () => response.destroy()),
  ],
  ['Celsius', reply({...good, current_units: {temperature_2m: '°C'}})],
  ['another shape', reply({current_weather: {temperature: 5}})],
  [
    'a 400',
    reply({error: true, reason: 'No data is available for this location'}, 400),
  ],
  ['a 503', reply('', 503)],
  ['a body that never ends', response => response.write('{')],
])('%s is a 424, and is not remembered', async (_name, answer) => {
  source.answer = answer;
  expect(await driver.get(DENVER)).toMatchObject(UNAVAILABLE);
  source.answer = reply(good);
  await ok(driver.get(DENVER));
});

test('with no source there is no forecast, and a made-up one says that it is', async () => {
  const sample = {...(await ok(driver.get(DENVER))), is_sample: true};
  for (const [weather, expected] of [
    [null, UNAVAILABLE],
    [{forecast: async () => sample}, {status: 200, body: {is_sample: true}}],
  ]) {
    const other = await startTestServer(weather ? {adapters: {weather}} : {});
    onTestFinished(other.close);
    expect(await (await other.driver()).get(DENVER)).toMatchObject(expected);
  }
});
