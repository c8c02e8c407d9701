import type { Messages } from '../en';

export const trip: Messages['trip'] = {};
