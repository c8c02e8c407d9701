import type { PermissionStatus } from './PermissionStatus';
import type { Unsubscribe } from './Unsubscribe';

/** What a tap opens. `trip` (a group of alerts) and `reminder` both open the Trip tab. */
export type NotificationTarget =
  { kind: 'report'; reportId: string } | { kind: 'trip' | 'reminder' | 'recentAlerts' };

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  channel: 'alerts' | 'reminders';
  title: string;
  body: string;
  target: NotificationTarget;
  /** Updates an earlier notification without sound or vibration. */
  isSilent?: boolean;
}

export interface LocalNotifier {
  /** Sets the translated channel names that Android shows in its settings. */
  setChannelNames(names: Record<LocalNotification['channel'], string>): Promise<void>;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** The system shows no banner in the foreground, where the app shows its own. */
  present(notification: LocalNotification): Promise<void>;
  /** The operating system delivers the notification, also while JavaScript is suspended. */
  schedule(notification: LocalNotification, delayMs: number): Promise<void>;
  /** Whether a scheduled notification is still undelivered. */
  isScheduled(notificationId: string): Promise<boolean>;
  cancel(notificationId: string): Promise<void>;
  /** Also reports the tap that launched the app. */
  onOpen(listener: (target: NotificationTarget) => void): Unsubscribe;
}
