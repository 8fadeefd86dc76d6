import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import {Platform} from 'react-native';
import {push} from '../src/service/push/push';

const [[onBackgroundEvent]] = notifee.onBackgroundEvent.mock.calls;
const topic = {
  kind: 'service_due',
  event_key: 'due:1',
  interval_id: 'oil',
  due_reason: undefined,
};
const alert = {title: 'Oil & filter <b> is due', body: 'Sample Sedan', topic};
const answer = authorizationStatus => async () => ({authorizationStatus});

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
});

test("what is scheduled passes notifee's own checks, under the event's key", async () => {
  const at = new Date(Date.now() + 60_000);
  await push.schedule(alert, at);
  const [[notification, trigger]] =
    notifee.createTriggerNotification.mock.calls;
  expect(validateNotification(notification)).toMatchObject({
    id: 'due:1',
    title: alert.title,
    data: {kind: 'service_due', interval_id: 'oil'},
  });
  expect(validateTrigger(trigger).timestamp).toBe(at.getTime());
});

test('a time that has passed is shown at once, since notifee would refuse it', async () => {
  await push.schedule(alert, new Date());
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
});

test("on Android a driver's words are not read as HTML, and a tap opens the app", async () => {
  Platform.OS = 'android';
  await push.show(alert);
  const [[channel]] = notifee.createChannel.mock.calls;
  expect(notifee.displayNotification.mock.calls[0][0]).toMatchObject({
    title: 'Oil &amp; filter &lt;b> is due',
    android: {channelId: channel.id, pressAction: {id: 'default'}},
  });
});

test('Android counts as unasked until it has been asked', async () => {
  Platform.OS = 'android';
  notifee.getNotificationSettings.mockImplementation(
    answer(AuthorizationStatus.DENIED),
  );
  notifee.requestPermission.mockImplementation(
    answer(AuthorizationStatus.DENIED),
  );
  expect(await push.permission()).toBe('unasked');
  expect(await push.register()).toBeNull();
  expect(await push.permission()).toBe('denied');

  notifee.requestPermission.mockImplementation(
    answer(AuthorizationStatus.AUTHORIZED),
  );
  expect(await push.register()).toBe('local');
});

test('a tap that starts the app reaches the first listener, once', async () => {
  Platform.OS = 'android';
  const notification = {id: 'due:1', data: topic};
  notifee.getInitialNotification.mockResolvedValueOnce({notification});
  await onBackgroundEvent({type: EventType.PRESS, detail: {notification}});

  const heard = jest.fn();
  const stop = push.onMessage(heard);
  await jest.advanceTimersByTimeAsync(0);
  stop();
  expect(heard.mock.calls).toEqual([[{event: 'tapped', topic}]]);
});
