import type {NoticeKind, NoticeLinks} from '@vms/core/api/notifications';

/** What an alert is about, and so what a tap on it opens. */
export interface AlertTopic extends NoticeLinks {
  kind: NoticeKind;
  event_key: string;
}

/** Its `event_key` is also its id on the phone: showing or scheduling it again replaces it. */
export interface LocalAlert {
  title: string;
  body: string;
  topic: AlertTopic;
}

export interface PushMessage {
  event: 'delivered' | 'tapped';
  topic: AlertTopic;
}

export type PushPermission = 'granted' | 'denied' | 'unasked';

/** There is no push vendor, so the token addresses nothing beyond this phone. */
export const LOCAL_PUSH_TOKEN = 'local';

export interface PushService {
  /** Asks for permission the first time. The token is null if it is refused. */
  register(): Promise<string | null>;
  /** Returns a function that stops listening. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  permission(): Promise<PushPermission>;
  /** Absent where the app cannot open the settings itself. */
  openSettings?(): Promise<void>;
  show(alert: LocalAlert): Promise<void>;
  /** A time that has passed shows it at once. */
  schedule(alert: LocalAlert, at: Date): Promise<void>;
  /** Takes it away, whether it is pending or shown. */
  cancel(eventKey: string): Promise<void>;
  cancelAll(): Promise<void>;
}
