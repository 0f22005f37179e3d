const app = require('../flows');
const device = require('../support');

async function createSampleCatalogues(page) {
  await app.createCatalogue(page, 'Music', { includeSubdirectories: true });
  await app.goBack(page);
  await app.createCatalogue(page, 'Documents', {
    name: 'Paperwork',
    includeSubdirectories: true,
  });
  await app.goBack(page);
  await app.createLisbonCatalogue(page);
  await app.goBack(page);
}

module.exports = [
  {
    name: 'home',
    async run(page, capture) {
      await capture('home-empty');
      await createSampleCatalogues(page);
      await capture('home-lists');
      await app.tapButton(page, 'More for Lisbon 2026');
      await capture('home-actions');
      await app.tapButton(page, 'Rename');
      await capture('home-rename');
      await app.tapButton(page, 'Dismiss');
      await device.dragByTouch(app.getControl(page, 'button', /^Paperwork/), {
        deltaX: -140,
      });
      await capture('home-swipe');
      await app.tapButton(page, 'Delete');
      await capture('home-delete-confirmation');
    },
  },
  {
    name: 'home badges',
    async run(page, capture) {
      await app.createCatalogue(page, 'Documents');
      await app.goBack(page);
      await device.setConditions(page, { pausedOperations: ['computeHashes'] });
      await app.pickDirectory(page, 'Pictures/Dolomites');
      await app.startScan(page, { includeHashes: true });
      await app.waitForText(page, /^Computing hashes/);
      await app.tapButton(page, 'Cancel');
      await app.waitForCatalogue(page);
      await capture('catalogue-partial');
      await app.tapButton(page, 'Export');
      await capture('export-partial');
      await app.goBack(page);
      await app.goBack(page);
      await device.setConditions(page, {
        pausedOperations: [],
        isSourceLost: true,
      });
      await app.tapButton(page, /^Documents/);
      await app.waitForText(page, 'Source no longer accessible; pick it again');
      await capture('catalogue-source-lost');
      await app.goBack(page);
      await capture('home-badges');
    },
  },
  {
    name: 'home photo access refused',
    options: { conditions: { photoStatus: 'refused' } },
    async run(page, capture) {
      await capture('home-photos-refused');
      await app.tapButton(page, 'Pick photos');
      await capture('home-photos-explanation');
    },
  },
  {
    name: 'home photo access limited',
    options: { conditions: { photoStatus: 'limited' } },
    run: (page, capture) => capture('home-photos-limited'),
  },
  {
    name: 'settings',
    async run(page, capture) {
      await app.tapButton(page, 'Settings');
      await capture('settings-options');
      await app
        .getControl(page, 'button', /Open-source licences/)
        .scrollIntoViewIfNeeded();
      await capture('settings-about');
      await app.tapButton(page, /Open-source licences/);
      await capture('settings-licences');
    },
  },
  {
    name: 'unexpected error',
    async run(page, capture) {
      await page.evaluate(() => {
        // React logs the error that the boundary catches.
        console.error = () => {};
        window.preview.services.appVersion = { isRenderable: false };
      });
      await app.tapButton(page, 'Settings');
      await capture('app-unexpected-error');
    },
  },
];
