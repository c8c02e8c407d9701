import path from 'node:path';

export const APP_DIRECTORY = path.resolve(__dirname, '../../mobile-app');
export const LICENSES_PATH = path.join(APP_DIRECTORY, 'src/screens/settings/licenses.json');
