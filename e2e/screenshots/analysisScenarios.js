const app = require('../flows');
const device = require('../support');

module.exports = [
  {
    name: 'summary and duplicates',
    async run(page, capture) {
      await app.createCatalogue(page, '', {
        name: 'Everything',
        includeSubdirectories: true,
      });
      await app.chooseAction(page, 'Summary');
      await capture('summary-kinds');
      await app
        .getControl(page, 'heading', 'Largest subfolders')
        .scrollIntoViewIfNeeded();
      await capture('summary-largest');
      await app.goBack(page);
      await device.setConditions(page, { pausedOperations: ['computeHashes'] });
      await app.getControl(page, 'checkbox', 'Duplicates').tap();
      await capture('duplicates-searching');
      await device.setConditions(page, { pausedOperations: [] });
      await app.waitForText(page, /of duplicates/);
      await capture('duplicates-found');
    },
  },
  {
    name: 'verification',
    async run(page, capture) {
      await app.createLisbonCatalogue(page, { includeHashes: true });
      await app.chooseAction(page, 'Check a copy');
      await capture('verification-start');
      await app.tapButton(page, 'Pick the copy’s folder');
      await device.pickSampleDirectory(page, 'Backup/Lisbon');
      await app.waitForText(page, /need a look/);
      await capture('verification-problems');
      await app.goBack(page);
      await app.chooseAction(page, 'Check a copy');
      await app.tapButton(page, 'Check the original files');
      await app.waitForText(page, 'Every file is identical');
      await capture('verification-identical');
      await app.goBack(page);
      await app.chooseAction(page, 'Check a copy');
      await device.setConditions(page, { pausedOperations: ['computeHashes'] });
      await app.tapButton(page, 'Check the original files');
      await app.waitForText(page, 'Comparing files');
      await capture('verification-checking');
      await app.tapButton(page, 'Cancel');
      await app.waitForText(page, 'The check is incomplete');
      await capture('verification-incomplete');
    },
  },
];
