import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {SECOND_MS} from '@vms/core/duration';
import {Linking, Platform} from 'react-native';
import {t} from '../../i18n';
import {deviceStorage} from '../storage';
import {
  LOCAL_PUSH_TOKEN,
  type AlertTopic,
  type LocalAlert,
  type PushMessage,
  type PushPermission,
  type PushService,
} from './PushService';

const CHANNEL_ID = 'alerts';
const ASKED_KEY = 'push/asked';

const listeners = new Set<(message: PushMessage) => void>();
/** A tap can start the app, before anything listens. */
let unheardTap: PushMessage | undefined;

function announce(event: PushMessage['event'], {data}: Notification): void {
  if (!data?.event_key) return;
  const message = {event, topic: data as unknown as AlertTopic};
  if (listeners.size === 0 && event === 'tapped') unheardTap = message;
  listeners.forEach(listener => listener(message));
}

async function onEvent({type, detail}: Event): Promise<void> {
  if (!detail.notification) return;
  if (type === EventType.PRESS) announce('tapped', detail.notification);
  if (type === EventType.DELIVERED) announce('delivered', detail.notification);
}

notifee.onBackgroundEvent(onEvent);
notifee.onForegroundEvent(onEvent);

// Android reads a notification's words as HTML.
function asText(words: string): string {
  return Platform.OS === 'android'
    ? words.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : words;
}

async function toNotification({
  title,
  body,
  topic,
}: LocalAlert): Promise<Notification> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: t('alerts.channel'),
    importance: AndroidImportance.HIGH,
  });
  return {
    id: topic.event_key,
    title: asText(title),
    body: asText(body),
    // notifee refuses undefined values.
    data: Object.fromEntries(
      Object.entries(topic).filter(([, value]) => value),
    ),
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  };
}

async function permission(): Promise<PushPermission> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return 'granted';
  // Android reports "denied" before it has ever asked.
  const isUnasked =
    Platform.OS === 'android'
      ? !(await deviceStorage.getItem(ASKED_KEY))
      : authorizationStatus === AuthorizationStatus.NOT_DETERMINED;
  return isUnasked ? 'unasked' : 'denied';
}

async function show(alert: LocalAlert): Promise<void> {
  await notifee.displayNotification(await toNotification(alert));
}

export const push: PushService = {
  permission,
  show,

  async register() {
    const {authorizationStatus} = await notifee.requestPermission();
    await deviceStorage.setItem(ASKED_KEY, 'yes');
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED
      ? LOCAL_PUSH_TOKEN
      : null;
  },

  onMessage(listener) {
    listeners.add(listener);
    const early = unheardTap;
    unheardTap = undefined;
    if (early) listener(early);
    // iOS reports the tap that launched the app as an ordinary event.
    if (Platform.OS === 'android') {
      void notifee.getInitialNotification().then(launch => {
        if (launch && launch.notification.id !== early?.topic.event_key)
          announce('tapped', launch.notification);
      });
    }
    return () => void listeners.delete(listener);
  },

  openSettings: () =>
    Platform.OS === 'android'
      ? notifee.openNotificationSettings()
      : Linking.openSettings(),

  async schedule(alert, at) {
    // notifee refuses a time that is not in the future.
    if (at.getTime() <= Date.now() + SECOND_MS) return show(alert);
    await notifee.createTriggerNotification(await toNotification(alert), {
      type: TriggerType.TIMESTAMP,
      timestamp: at.getTime(),
      // An inexact alarm fires in Doze and needs no special permission.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    });
  },

  cancel: eventKey => notifee.cancelNotification(eventKey),
  cancelAll: () => notifee.cancelAllNotifications(),
};
