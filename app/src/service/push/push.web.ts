import {DAY_MS} from '@vms/core/duration';
import {
  LOCAL_PUSH_TOKEN,
  type LocalAlert,
  type PushMessage,
  type PushService,
} from './PushService';

const listeners = new Set<(message: PushMessage) => void>();
/** How to take away each alert that is pending or shown. A page can only schedule while it is open. */
const withdrawals = new Map<string, () => void>();

const browserPermission = (): NotificationPermission =>
  'Notification' in window ? Notification.permission : 'denied';

async function cancel(eventKey: string): Promise<void> {
  withdrawals.get(eventKey)?.();
  withdrawals.delete(eventKey);
}

async function show({title, body, topic}: LocalAlert): Promise<void> {
  const announce = (event: PushMessage['event']): void =>
    listeners.forEach(listener => listener({event, topic}));
  await cancel(topic.event_key);
  const shown = new Notification(title, {body, tag: topic.event_key});
  shown.onclick = () => {
    window.focus();
    shown.close();
    announce('tapped');
  };
  withdrawals.set(topic.event_key, () => shown.close());
  announce('delivered');
}

async function schedule(alert: LocalAlert, at: Date): Promise<void> {
  const wait = at.getTime() - Date.now();
  if (wait <= 0) return show(alert);
  withdrawals.get(alert.topic.event_key)?.();
  // A timer longer than 24 days would fire at once.
  const timer = setTimeout(
    () => schedule(alert, at).catch(() => {}),
    Math.min(wait, DAY_MS),
  );
  withdrawals.set(alert.topic.event_key, () => clearTimeout(timer));
}

export const push: PushService = {
  show,
  schedule,
  cancel,

  async register() {
    if (browserPermission() === 'default')
      await Notification.requestPermission();
    return browserPermission() === 'granted' ? LOCAL_PUSH_TOKEN : null;
  },

  onMessage(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },

  async permission() {
    const permission = browserPermission();
    return permission === 'default' ? 'unasked' : permission;
  },

  async cancelAll() {
    await Promise.all([...withdrawals.keys()].map(cancel));
  },
};
