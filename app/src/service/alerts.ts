import {
  alertCalledOff,
  alertExpected,
  permissionChecked,
} from '../redux/alerts';
import {listeners} from '../redux/listeners';
import {accountCleared} from '../redux/session';
import {store} from '../redux/store';
import {push} from './push/push';
import type {LocalAlert, PushPermission} from './push/PushService';
import {toast} from './toast';

// Alerts are a courtesy beside the Reminders screen, so nothing here rejects.
const ignore = (): void => {};

listeners.startListening({
  actionCreator: accountCleared,
  effect: () => push.cancelAll().catch(ignore),
});

export async function checkAlertPermission(): Promise<PushPermission> {
  const permission = await push.permission().catch(() => 'denied' as const);
  store.dispatch(permissionChecked(permission));
  return permission;
}

/** Shows the system's question, unless it has been answered. Call it when someone starts to wait for news. */
export async function askForAlerts(): Promise<void> {
  if ((await checkAlertPermission()) !== 'unasked') return;
  await push.register().catch(ignore);
  await checkAlertPermission();
}

/** A notification, or a toast where notifications are off. */
export async function raiseAlert(alert: LocalAlert): Promise<void> {
  const showInApp = (): void => toast.info(alert.title);
  if ((await checkAlertPermission()) === 'granted')
    await push.show(alert).catch(showInApp);
  else showInApp();
}

/** For news whose time is known. The server's notice with the same `event_key` is then not announced again. */
export async function expectAlert(alert: LocalAlert, at: Date): Promise<void> {
  if ((await checkAlertPermission()) !== 'granted') return;
  const key = alert.topic.event_key;
  store.dispatch(alertExpected({key, at: at.getTime()}));
  await push.schedule(alert, at).catch(() => callOffAlert(key));
}

export async function callOffAlert(eventKey: string): Promise<void> {
  store.dispatch(alertCalledOff(eventKey));
  await push.cancel(eventKey).catch(ignore);
}
