export interface PushPayload {
  reportId: string;
  title: string;
  body: string;
}

/** `invalidToken` means that the token is permanently unusable, so dispatch deletes it. */
export type PushResult = 'sent' | 'invalidToken' | 'noTransport';

export interface PushSender {
  /** Can be repeated for a report, so pass `payload.reportId` as the vendor's collapse key. */
  send(token: string, payload: PushPayload): Promise<PushResult>;
}
