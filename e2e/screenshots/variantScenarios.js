const app = require('../flows');
const device = require('../support');

const LONG_LIST_NAME =
  'Lisbon, Sintra and the coast, September 2026: originals before editing or upload';
const LONG_FILE_NAME = `${'Sunset over the river from the castle walls '.repeat(6).slice(0, 251)}.jpg`;

const VARIANTS = {
  dark: { options: { colorScheme: 'dark' } },
  tablet: { options: { device: 'tablet' } },
  landscape: { options: { device: 'landscape' } },
  'large-text': { options: { conditions: { fontScale: 2 } } },
  narrow: { options: { device: 'smallPhone' }, hasLongNames: true },
};

/** Visits every screen once. */
async function visitScreens(page, capture, hasLongNames) {
  await capture('home-empty');
  await app.pickDirectory(page, 'Pictures/Lisbon');
  await app.fillField(
    page,
    'Name',
    hasLongNames ? LONG_LIST_NAME : 'Lisbon 2026',
  );
  await capture('new-catalogue');
  await device.setConditions(page, { pausedOperations: ['readRange'] });
  await app.startScan(page, { includeSubdirectories: true });
  await capture('scanning');
  await device.setConditions(page, { pausedOperations: [] });
  await app.waitForCatalogue(page);
  await app.openRow(page, 'IMG_2041.jpg');
  await app.fillField(
    page,
    hasLongNames ? 'Name' : 'Title',
    hasLongNames ? LONG_FILE_NAME : 'Draft',
  );
  await capture('row-editor');
  await app.goBack(page);
  await capture('catalogue');
  await app.tapButton(page, 'Delete');
  await app.tapButton(page, 'Select all');
  await capture('catalogue-delete-mode');
  await app.tapButton(page, 'Leave Delete mode');
  await app.tapButton(page, 'Show as tiles');
  await capture('catalogue-tiles');
  await app.tapButton(page, 'More');
  await capture('catalogue-actions');
  await app.tapButton(page, 'Summary');
  await capture('summary');
  await app.goBack(page);
  await app.checkCopy(page, 'Backup/Lisbon');
  await capture('verification');
  await app.goBack(page);
  for (const screenName of ['Columns', 'Export']) {
    await app.tapButton(page, screenName);
    await capture(screenName.toLowerCase());
    await app.goBack(page);
  }
  await app.goBack(page);
  await capture('home');
  await app.tapButton(page, 'Settings');
  await capture('settings');
}

module.exports = Object.entries(VARIANTS).map(
  ([variantName, { options, hasLongNames }]) => ({
    name: `variant ${variantName}`,
    isScreenshotOnly: variantName !== 'dark',
    options,
    run: (page, capture) =>
      visitScreens(
        page,
        screenName => capture(`${screenName}-${variantName}`),
        hasLongNames,
      ),
  }),
);
