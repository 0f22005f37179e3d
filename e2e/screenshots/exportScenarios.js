const app = require('../flows');
const device = require('../support');

module.exports = [
  {
    name: 'export',
    async run(page, capture) {
      await app.createLisbonCatalogue(page, { includeHashes: true });
      await app.tapButton(page, 'Export');
      await app.tapRadio(page, 'CSV');
      await capture('export-csv');
      await app.tapRadio(page, 'Checksums');
      await capture('export-checksums');
      await app.tapRadio(page, 'Excel');
      await app.tapSwitch(page, 'Thumbnails');
      await capture('export-excel');
      await device.setConditions(page, { isDiskFull: true });
      await app.tapExport(page);
      await app.waitForText(page, /^The export failed/);
      await capture('export-failed');
      await device.setConditions(page, {
        isDiskFull: false,
        isViewerMissing: true,
      });
      await app.tapButton(page, 'Try again');
      await device.acceptDownload(page);
      await capture('export-done');
      await app.tapButton(page, 'Open');
      await capture('export-no-viewer');
      await app.goBack(page);
      await app.searchRows(page, 'zebra');
      await app.tapButton(page, 'Dismiss');
      await app.tapButton(page, 'Export');
      await capture('export-no-rows');
    },
  },
  {
    name: 'export of many images',
    isScreenshotOnly: true,
    options: { conditions: { hasManyImages: true } },
    async run(page, capture) {
      await app.createCatalogue(page, 'Time-lapse');
      await app.tapButton(page, 'Export');
      await app.tapSwitch(page, 'Thumbnails');
      await app.tapExport(page);
      await capture('export-image-limit');
      await app.tapButton(page, 'Continue');
      await app.waitForText(page, /^\d{3} of 2,000$/);
      await capture('export-writing');
    },
  },
];
