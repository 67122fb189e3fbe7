import type { Unsubscribe } from './unsubscribe';

/** Where a tap leads: to an alert, to a conversation, or with neither to Comms. */
export interface NotificationTarget {
  orgId: string;
  conversationId?: string;
  alertId?: string;
}

export interface LocalNotification {
  /** Showing the same id again replaces the notification. */
  id: string;
  channel: 'message' | 'critical';
  title: string;
  /** Plain text. */
  body: string;
  sound: boolean;
  /** Without one, a tap only opens the app. */
  target?: NotificationTarget;
}

export interface NotificationTap {
  /** The same for each report of one tap, which a platform may repeat, and new with each showing. */
  tapId: string;
  target?: NotificationTarget;
}

export interface PushGateway {
  /** Asks that this sign-in be kept reachable while the app is closed; null ends that. */
  register(token: string | null): Promise<void>;
  /** The system has woken the app, which should fetch what is new. */
  onMessage(listener: () => void): Unsubscribe;
  /** Also reports the tap that started the app. */
  onOpen(listener: (tap: NotificationTap) => void): Unsubscribe;
  showLocal(notification: LocalNotification): Promise<void>;
}

export interface NotificationTray {
  dismiss(id: string): Promise<void>;
  dismissAll(): Promise<void>;
}
