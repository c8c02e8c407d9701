import type { PermissionStatus } from './PermissionStatus';
import type { Unsubscribe } from './Unsubscribe';

/** The screen that a tap on a notification opens. */
export type NotificationTarget = { kind: 'report'; reportId: string } | { kind: 'trip' };

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  channel: 'alerts' | 'reminders';
  title: string;
  body: string;
  target: NotificationTarget;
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
  cancel(notificationId: string): Promise<void>;
  /** Also reports the tap that launched the app. */
  onOpen(listener: (target: NotificationTarget) => void): Unsubscribe;
}
