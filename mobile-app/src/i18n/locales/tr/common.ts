import type { Messages } from '../en';

export const common: Messages['common'] = {};
