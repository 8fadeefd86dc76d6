import notifee, {AuthorizationStatus} from '@notifee/react-native';
import {accountCleared, sessionStarted} from '../src/redux/session';
import {persistor, store} from '../src/redux/store';
import {expectAlert} from '../src/service/alerts';
import {editGarage} from '../src/service/garage/edit';
import {updateReminders} from '../src/service/garage/reminders';
import {fetchNotices} from '../src/service/notices';
import {answerWith, noAnswer, sampleUser} from './support';

const shownIds = () =>
  notifee.displayNotification.mock.calls.map(([{id}]) => id);
const scheduled = () =>
  notifee.createTriggerNotification.mock.calls.map(([{id}, {timestamp}]) => ({
    id,
    at: new Date(timestamp).toISOString(),
  }));
const allow = isAllowed =>
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus:
      AuthorizationStatus[isAllowed ? 'AUTHORIZED' : 'DENIED'],
  });

const addCar = () =>
  editGarage({
    type: 'add_vehicle',
    input: {make: 'Sample', model: 'Sedan', year: 2020, odometer_mi: 30_000},
  });
const every = (vehicle_id, every_months) => ({
  type: 'add_interval',
  vehicle_id,
  input: {service_type: 'Oil', every_months, last_done_on: '2026-01-15'},
});

beforeEach(async () => {
  while (!persistor.getState().bootstrapped)
    await jest.advanceTimersByTimeAsync(1);
  jest.setSystemTime(new Date('2026-01-20T15:00:00Z'));
  store.dispatch(accountCleared());
  store.dispatch(sessionStarted({user: sampleUser()}));
  answerWith(noAnswer);
  allow(true);
  jest.clearAllMocks();
});

describe('date reminders', () => {
  test("are scheduled for 9:00 in the driver's zone, and not raised again after firing", async () => {
    await editGarage(every(await addCar(), 6));
    await updateReminders();
    await updateReminders();
    expect(scheduled().map(({at}) => at)).toEqual(['2026-07-01T14:00:00.000Z']);

    jest.setSystemTime(new Date('2026-07-02T15:00:00Z'));
    await updateReminders();
    expect(shownIds()).toEqual([]);
  });

  test("keep to the soonest 60, under iOS's 64", async () => {
    const car = await addCar();
    await editGarage(Array.from({length: 70}, (_, n) => every(car, 71 - n)));
    await updateReminders();
    expect(scheduled()).toHaveLength(60);
    expect(scheduled()[0].at).toMatch(/^2026-03-01/);
  });

  test('are handed to the system once permission is given', async () => {
    allow(false);
    await editGarage(every(await addCar(), 6));
    await updateReminders();
    expect(scheduled()).toEqual([]);
    allow(true);
    await updateReminders();
    expect(scheduled()).toHaveLength(1);
  });

  test('are cancelled with their vehicle, and all at sign-out', async () => {
    const id = await addCar();
    await editGarage(every(id, 6));
    await updateReminders();
    await editGarage({type: 'remove', kind: 'vehicle', id});
    await updateReminders();
    expect(notifee.cancelNotification.mock.calls).toEqual([
      [scheduled()[0].id],
    ]);
    store.dispatch(accountCleared());
    expect(notifee.cancelAllNotifications).toHaveBeenCalledTimes(1);
  });
});

describe("the server's notices", () => {
  const notice = (event_key, more = {}) => ({
    id: event_key,
    event_key,
    kind: 'assist_expired',
    title: 'Title',
    body: 'Body',
    read: false,
    ...more,
  });
  function fetchWith(...items) {
    answerWith(() => [200, {items, next_cursor: null}]);
    return fetchNotices();
  }

  test('are each announced once, except those read and the reminders that the phone raises itself', async () => {
    const old = [
      notice('a'),
      notice('read', {read: true}),
      notice('due', {kind: 'service_due'}),
    ];
    await Promise.all([fetchWith(...old), fetchNotices()]);
    await fetchWith(notice('c'), notice('b'), ...old);
    expect(shownIds()).toEqual(['a', 'b', 'c']);
  });

  test("do not flood a new phone with the account's past", async () => {
    await fetchWith(...[...'abcdefg'].map(key => notice(key)));
    expect(shownIds()).toEqual(['c', 'b', 'a']);
  });

  test('replace an expected alert that has not fired, and leave one that has', async () => {
    const inMinutes = minutes => new Date(Date.now() + minutes * 60_000);
    const alert = event_key => ({
      title: 'Title',
      body: 'Body',
      topic: {kind: 'assist_expired', event_key},
    });
    await expectAlert(alert('fired'), inMinutes(1));
    await expectAlert(alert('early'), inMinutes(10));
    jest.setSystemTime(inMinutes(2));
    await fetchWith(notice('fired'), notice('early'));
    expect(shownIds()).toEqual(['early']);
    expect(notifee.cancelNotification.mock.calls).toEqual([['early']]);
  });
});
