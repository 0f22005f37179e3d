const fs = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../../package.json');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const COPYRIGHT_PATTERN =
  /^\s*(Copyright (?:\(c\)|©|\d{4}).*?)(?: [(<]|\s*$)/im;

function readCopyright(directory) {
  const fileName = fs
    .readdirSync(directory)
    .find(name => /^(licen[cs]e|ofl)/i.test(name));
  const licenseText = fileName
    ? fs.readFileSync(path.join(directory, fileName), 'utf8')
    : '';
  return COPYRIGHT_PATTERN.exec(licenseText)?.[1] ?? null;
}

/** Returns the name, licence and copyright line of the bundled font and of each runtime dependency. */
function collectLicenses() {
  const packages = Object.keys(dependencies).map(name => {
    const directory = path.join(PROJECT_DIRECTORY, 'node_modules', name);
    const { license } = JSON.parse(
      fs.readFileSync(path.join(directory, 'package.json'), 'utf8'),
    );
    return { name, license, copyright: readCopyright(directory) };
  });
  const font = {
    name: 'Inter',
    license: 'OFL-1.1',
    copyright: readCopyright(path.join(PROJECT_DIRECTORY, 'fonts')),
  };
  return [font, ...packages];
}

module.exports = { collectLicenses };
