import {expect, test} from 'vitest';
import {checkInstallation} from '../../src/database/migrate';
import {readSettings} from '../../src/settings';
import {useTestServer} from '../support/server';

const server = useTestServer({env: {ENCRYPTION_KEY: 'a'.repeat(64)}});

test('by default it listens on loopback, on test money, and knows no outside address', () => {
  const settings = readSettings({PORT: '', WEATHER_URL: ' '});
  expect(settings).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    VMS_MODE: 'test',
  });
  expect(Object.keys(settings).filter(name => name.endsWith('_URL'))).toEqual(
    [],
  );
});

test.each([
  ['PORT', '70000'],
  ['VMS_MODE', 'production'],
  ['DATABASE_URL', 'mysql://user:hunter2@localhost/db'],
  ['ENCRYPTION_KEY', 'hunter2'],
  ['TRUSTED_PROXIES', 'hunter2'],
  ['WEATHER_URL', 'hunter2'],
])('a bad %s is named without quoting it', (name, value) => {
  expect(() => readSettings({[name]: value})).toThrow(
    new RegExp(`^Bad setting: ${name} (?!.*hunter2).*$`),
  );
});

test('a database keeps its mode and its key', async () => {
  const {db, settings} = server.services;
  await expect(
    checkInstallation(db, {...settings, VMS_MODE: 'live'}),
  ).rejects.toThrow('holds test money');
  await expect(
    checkInstallation(db, {...settings, ENCRYPTION_KEY: 'b'.repeat(64)}),
  ).rejects.toThrow('ENCRYPTION_KEY');
  await expect(
    checkInstallation(db, {...settings, ENCRYPTION_KEY: 'A'.repeat(64)}),
  ).resolves.toBeUndefined();
});
