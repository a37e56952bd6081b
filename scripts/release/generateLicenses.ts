import fs from 'node:fs';
import { formatLicenses, LICENSES_PATH } from './licenses';
import { buildBundles } from './reactNativeCli';

fs.writeFileSync(LICENSES_PATH, formatLicenses(buildBundles()));
console.log(`Updated ${LICENSES_PATH}`);
