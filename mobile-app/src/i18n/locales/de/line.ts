import type { Messages } from '../en';

export const line: Messages['line'] = {};
