const path = require('node:path');
const app = require('../flows');
const device = require('../support');

const DROPPED_PATHS = ['Inter-Bold.ttf', 'OFL.txt'].map(name =>
  path.join(__dirname, '../../fonts', name),
);

module.exports = [
  {
    name: 'new catalogue',
    async run(page, capture) {
      await app.pickDirectory(page, 'Pictures/Lisbon');
      await capture('new-catalogue-folder');
      await app.fillField(page, 'Name', '');
      await capture('new-catalogue-invalid-name');
      await app.goBack(page);
      await app.tapButton(page, 'Pick files');
      await device.pickSampleFiles(page, [
        'Documents/Invoice_2023.pdf',
        'Pictures/Lisbon/IMG_2041.jpg',
      ]);
      await capture('new-catalogue-files');
      await app.goBack(page);
      await app.tapButton(page, 'Pick photos');
      await device.pickSamplePhotos(page);
      await capture('new-catalogue-photos');
      await app.goBack(page);
      await device.dropFiles(page, DROPPED_PATHS);
      await capture('new-catalogue-dropped');
    },
  },
  {
    name: 'scanning',
    isScreenshotOnly: true,
    options: {
      conditions: { pausedOperations: ['readRange', 'computeHashes'] },
    },
    async run(page, capture) {
      await app.pickDirectory(page, 'Pictures');
      await device.setConditions(page, { pausedOperations: ['listDirectory'] });
      await app.startScan(page, {
        includeSubdirectories: true,
        includeHashes: true,
      });
      await capture('scanning-finding');
      await device.setConditions(page, {
        pausedOperations: [],
        latencyMs: 700,
      });
      await app.waitForText(page, /^[3-6]\d%$/);
      await device.setConditions(page, { pausedOperations: ['readRange'] });
      await capture('scanning-reading');
      await device.setConditions(page, { pausedOperations: [] });
      await app.waitForText(page, /^Computing hashes/);
      await app.waitForText(page, /^[3-6]\d%$/);
      await device.setConditions(page, { pausedOperations: ['computeHashes'] });
      await capture('scanning-hashing');
    },
  },
  {
    name: 'scanning with the Android location rule',
    options: {
      conditions: { hasAndroidLocationRule: true, photoStatus: 'undetermined' },
    },
    async run(page, capture) {
      await app.pickDirectory(page, 'Pictures/Lisbon');
      await app.startScan(page);
      await app.waitForText(page, 'Allow access to photo locations?');
      await capture('scanning-location-question');
      await app.tapButton(page, 'Not now');
      await app.waitForCatalogue(page);
      await capture('catalogue-location-refused');
    },
  },
  {
    name: 'scanning with a full store',
    async run(page, capture) {
      await app.createCatalogue(page, 'Documents');
      await device.setConditions(page, { isStoreFull: true });
      await app.tapButton(page, 'Rescan');
      await app.waitForText(page, 'The list could not be saved');
      await capture('scanning-failed');
    },
  },
  {
    name: 'scanning past the limit',
    isScreenshotOnly: true,
    options: { conditions: { hasManyFiles: true } },
    async run(page, capture) {
      await app.pickDirectory(page, 'Archive');
      await app.startScan(page, { includeSubdirectories: true });
      await app.waitForText(page, /^Reading/);
      await app.tapButton(page, 'Cancel');
      await capture('scanning-cancelling', { isTransient: true });
      await app.tapButton(page, 'Continue');
      await app.waitForText(page, /stopped at the limit/);
      await capture('catalogue-limit');
      await app.tapButton(page, 'Details');
      await capture('catalogue-limit-details');
    },
  },
];
