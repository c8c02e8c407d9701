import type { PushSender } from './PushSender';

/** The production sender until a push vendor is chosen. Dispatch logs its result. */
export const unconfiguredPushSender: PushSender = {
  send: () => Promise.resolve('noTransport'),
};
