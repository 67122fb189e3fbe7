import type { Unsubscribe } from './unsubscribe';

/** The screen that a tap opens: an alert, a conversation, or Comms if neither id is set. */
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
  /** Unique per `showLocal` call. Identifies a tap that the platform reports more than once. */
  tapId: string;
  target?: NotificationTarget;
}

export interface PushGateway {
  /** Enables background delivery for a sign-in. Null disables it. */
  register(token: string | null): Promise<void>;
  /** Called when the system wakes the app, which should then sync. */
  onMessage(listener: () => void): Unsubscribe;
  /** Also reports the tap that started the app. */
  onOpen(listener: (tap: NotificationTap) => void): Unsubscribe;
  showLocal(notification: LocalNotification): Promise<void>;
}

export interface NotificationTray {
  dismiss(id: string): Promise<void>;
  dismissAll(): Promise<void>;
}
