import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {
  readCsvRecords,
  readFrozenRowCount,
  readXlsxImages,
  readXlsxRecords,
} from '../test/readExport';
import * as app from './flows';
import * as device from './support';
import { setUpBrowser } from './support/jestBrowser';

const openAppPage = setUpBrowser();
const openPage = options =>
  openAppPage({ reducedMotion: 'reduce', ...options });

test('a directory from the computer becomes a CSV with one row per file and subdirectory', async () => {
  const inputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'filetally-'));
  fs.mkdirSync(path.join(inputDirectory, 'notes'));
  fs.writeFileSync(path.join(inputDirectory, 'notes', 'abc.txt'), 'abc');
  const page = await openPage();

  await app.tapButton(page, 'Pick folder');
  await device.pickFromComputer(page, inputDirectory);
  await app.startScan(page, {
    includeSubdirectories: true,
    preset: 'Checksums',
  });
  await app.waitForCatalogue(page);
  const { bytes } = await app.exportCatalogue(page, 'CSV');
  fs.rmSync(inputDirectory, { recursive: true });

  expect(readCsvRecords(bytes)).toMatchObject([
    { Path: 'notes', Size: '', MD5: '' },
    {
      Path: 'notes/abc.txt',
      Size: '3',
      MD5: '900150983cd24fb0d6963f7d28e17f72',
    },
  ]);
});

test('picked photos become a workbook with thumbnails and a frozen header', async () => {
  const page = await openPage();
  await app.tapButton(page, 'Pick photos');
  await device.pickSamplePhotos(page, ['IMG_2041.jpg', 'IMG_2044.jpg']);
  await app.startScan(page);
  await app.waitForCatalogue(page);

  const { bytes } = await app.exportCatalogue(page, 'Excel', {
    includeThumbnails: true,
  });

  expect(readXlsxImages(bytes)).toHaveLength(2);
  expect(readFrozenRowCount(bytes)).toBe(1);
  expect((await readXlsxRecords(bytes))[0]).toMatchObject({
    Name: 'IMG_2041.jpg',
    Latitude: 38.713958,
  });
});

test('an edit survives a restart and reaches the export', async () => {
  const page = await openPage();
  await app.createCatalogue(page, 'Documents');
  await app.openRow(page, 'Invoice_2023.pdf');
  await app.fillField(page, 'Title', 'Draft');

  await device.restartApp(page);
  await app.tapButton(page, /^Documents/);
  await app.searchRows(page, 'draft');
  await app.waitForText(page, /^1 of \d+ shown$/);
  const { bytes } = await app.exportCatalogue(page, 'CSV');

  expect(readCsvRecords(bytes)).toMatchObject([
    { Name: 'Invoice_2023.pdf', Title: 'Draft' },
  ]);
});

test('a cancelled scan continues to a complete list', async () => {
  const page = await openPage({
    conditions: { pausedOperations: ['readRange'] },
  });
  await app.pickDirectory(page, 'Pictures/Garden');
  await app.startScan(page);
  await app.waitForText(page, 'Reading Garden');
  await app.tapButton(page, 'Cancel');
  await app.waitForText(page, 'Partial list: the scan was cancelled.');

  await device.setConditions(page, { pausedOperations: [] });
  await app.tapButton(page, 'Continue');
  await page.getByText('Partial list').waitFor({ state: 'detached' });
  const { fileName } = await app.exportCatalogue(page, 'CSV');

  expect(fileName).toBe('Garden.csv');
});

test('a copy check reports each difference', async () => {
  const page = await openPage();
  await app.createLisbonCatalogue(page);
  await app.checkCopy(page, 'Backup/Lisbon');

  await app.tapButton(page, 'Export report');
  await app.tapButton(page, 'CSV');
  const { bytes } = await device.acceptDownload(page);

  const results = readCsvRecords(bytes).map(record => record.Result);
  expect(results.filter(result => result !== 'Identical').sort()).toEqual([
    'Changed',
    'Changed',
    'Missing',
    'New',
  ]);
});
