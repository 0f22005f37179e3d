const app = require('../flows');
const device = require('../support');

module.exports = [
  {
    name: 'catalogue views',
    async run(page, capture) {
      await app.createLisbonCatalogue(page);
      await capture('catalogue-table');
      await page
        .getByTestId('table')
        .evaluate(table => (table.scrollLeft = 200));
      await capture('catalogue-table-scrolled');
      await app.tapButton(page, 'More');
      await capture('catalogue-actions');
      await app.tapButton(page, 'Dismiss');
      await app.tapButton(page, 'Sort');
      await capture('catalogue-sort');
      await app.tapButton(page, 'Apply');
      await app.tapButton(page, 'Show as tiles');
      await capture('catalogue-tiles');
      await app.searchRows(page, 'zebra');
      await capture('catalogue-no-match');
    },
  },
  {
    name: 'catalogue filters',
    async run(page, capture) {
      await app.createCatalogue(page, '', {
        name: 'Everything',
        includeSubdirectories: true,
      });
      await app.tapButton(page, 'Kind');
      await app.getControl(page, 'checkbox', 'PDF').tap();
      await app.getControl(page, 'checkbox', 'Audio').tap();
      await capture('catalogue-filter-kind');
      await app.tapButton(page, 'Apply');
      await capture('catalogue-filtered');
      await app.tapButton(page, 'Size');
      await capture('catalogue-filter-size');
      await app.fillField(page, 'At least', '5 MB');
      await app.fillField(page, 'At most', '2 MB');
      await capture('catalogue-invalid-range');
      await app.tapButton(page, 'Clear');
      await app.tapButton(page, 'Modified');
      await app.tapButton(page, 'From: Any date');
      await device.pickDate(page, '2026-09-11');
      await capture('catalogue-filter-date');
    },
  },
  {
    name: 'catalogue delete mode',
    async run(page, capture) {
      await app.createLisbonCatalogue(page);
      await app.tapButton(page, 'Delete');
      await app.tapButton(page, 'Select all');
      await capture('catalogue-delete-select-all');
      await app.tapButton(page, 'Select none');
      await app
        .getControl(page, 'checkbox', /^IMG_2041/)
        .tap({ position: { x: 80, y: 20 } });
      await capture('catalogue-delete-mode');
      await app.tapButton(page, 'Remove 1 row');
      await capture('catalogue-undo');
    },
  },
  {
    name: 'catalogue without rows',
    async run(page, capture) {
      await app.createCatalogue(page, 'Pictures', { kind: 'Images' });
      await capture('catalogue-empty-source');
      await app.tapButton(page, 'List all kinds');
      await app.tapButton(page, 'Done');
      await capture('catalogue-only-folders');
    },
  },
  {
    name: 'catalogue with unreadable files',
    options: { conditions: { unreadableNames: ['IMG_2047.jpg', 'Sintra'] } },
    async run(page, capture) {
      await app.createLisbonCatalogue(page);
      await capture('catalogue-unreadable');
      await app.tapButton(page, 'Show');
      await capture('catalogue-unreadable-list');
      await app.openRow(page, 'IMG_2047.jpg');
      await capture('row-editor-unreadable');
    },
  },
  {
    name: 'catalogue rescan',
    async run(page, capture) {
      await app.createLisbonCatalogue(page, { includeHashes: true });
      await device.setConditions(page, {
        hasAddedFiles: true,
        hasModifiedFiles: true,
        hasDeletedFiles: true,
        hasCorruptFile: true,
      });
      await app.tapButton(page, 'Rescan');
      await app.waitForText(page, 'List updated');
      await capture('catalogue-rescan-result');
      await app.tapButton(page, 'Done');
      await app.tapButton(page, 'Review');
      await capture('catalogue-damaged-files');
    },
  },
];
