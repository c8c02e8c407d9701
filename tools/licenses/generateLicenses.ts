import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { collectLicenses } from './collectLicenses';
import { APP_DIRECTORY, LICENSES_PATH } from './paths';

const licenses = collectLicenses(APP_DIRECTORY);
writeFileSync(LICENSES_PATH, `${JSON.stringify(licenses)}\n`);
console.log(
  `Wrote ${licenses.packages.length} packages to ${path.relative(process.cwd(), LICENSES_PATH)}`,
);
