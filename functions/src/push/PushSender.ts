export interface PushPayload {
  reportId: string;
  title: string;
  body: string;
}

/** `invalidToken` means that the token is permanently unusable, so dispatch deletes it. */
export type PushResult = 'sent' | 'invalidToken' | 'noTransport';

export interface PushSender {
  send(token: string, payload: PushPayload): Promise<PushResult>;
}
