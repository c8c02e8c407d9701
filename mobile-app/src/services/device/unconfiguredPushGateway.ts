import type { PushGateway } from '../../ports';

/** The app has no push vendor. Without a token, follow alerts appear in the app only. */
export const unconfiguredPushGateway: PushGateway = {
  register: async () => null,
  onMessage: () => () => undefined,
};
