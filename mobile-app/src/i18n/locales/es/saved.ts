import type { Messages } from '../en';

export const saved: Messages['saved'] = {};
