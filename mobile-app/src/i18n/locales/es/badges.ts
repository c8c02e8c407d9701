import type { Messages } from '../en';

export const badges: Messages['badges'] = {};
