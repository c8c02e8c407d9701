import type { Unsubscribe } from './Unsubscribe';

export interface PushMessage {
  reportId: string;
  title: string;
  body: string;
}

export interface PushGateway {
  /** Resolves to `null` if this device cannot receive push messages. */
  register(): Promise<string | null>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}
