/** Holds one `{ token, payload, sentAt }` document for each send of the fake sender. */
export const FAKE_PUSH_COLLECTION = 'fakePushMessages';
