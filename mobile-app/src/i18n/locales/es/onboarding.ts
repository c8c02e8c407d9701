import type { Messages } from '../en';

export const onboarding: Messages['onboarding'] = {};
