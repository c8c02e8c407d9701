import type { Messages } from '../en';

export const notices: Messages['notices'] = {};
