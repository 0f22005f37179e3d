const fs = require('node:fs');
const path = require('node:path');
const { collectLicenses } = require('./collectLicenses');

const OUTPUT_PATH = path.resolve(
  __dirname,
  '../../src/screens/settings/licenses.json',
);

fs.writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify(collectLicenses(), null, 2)}\n`,
);
