import type { Messages } from '../en';

export const station: Messages['station'] = {};
