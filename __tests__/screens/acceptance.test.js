import { screen } from '@testing-library/react-native';
import { ABC_MD5, ABC_SHA256, pickFiles } from '../../test/appFixtures';
import { buildXmpTitle } from '../../test/fixtures/image/blocks';
import { buildJpeg } from '../../test/fixtures/image/containers';
import { buildTiff, createGpsFields } from '../../test/fixtures/image/tiff';
import {
  readCsvRecords,
  readFrozenRowCount,
  readXlsxImages,
  readXlsxRecords,
} from '../../test/readExport';
import {
  editCell,
  exportCsvRecords,
  exportList,
  renderBlockedScan,
  renderList,
  renderNewList,
  saveExport,
} from '../../test/screens/flows';
import { createPlatformFakes, renderApp } from '../../test/screens/renderApp';
import {
  enterText,
  getButton,
  getField,
  getHeading,
  getRow,
  getRowNames,
  openRow,
  pressButton,
  selectRadio,
  toggleSwitch,
} from '../../test/screens/steps';

const NESTED_FILES = {
  'a.txt': 'a',
  'b.txt': 'b',
  'c.txt': 'c',
  'Sub/d.txt': 'd',
  'Sub/e.txt': 'e',
};

test('1. a fresh install shows "No lists yet" and the three sources', async () => {
  await renderApp();

  expect(getHeading('No lists yet')).toBeOnTheScreen();
  for (const name of ['Pick folder', 'Pick files', 'Pick photos']) {
    expect(getButton(name)).toBeEnabled();
  }
});

test('2. a scan without subfolders lists 3 files and 1 folder row', async () => {
  const fakes = await renderNewList(NESTED_FILES);
  await pressButton('Scan');

  expect(screen.getByText('4 of 4 shown')).toBeOnTheScreen();
  expect(await exportCsvRecords(fakes)).toMatchObject([
    { Name: 'a.txt', Kind: 'Documents', Size: '1' },
    { Name: 'b.txt', Kind: 'Documents', Size: '1' },
    { Name: 'c.txt', Kind: 'Documents', Size: '1' },
    { Name: 'Sub', Kind: 'Folder', Size: '' },
  ]);
});

test('3. a scan with subfolders lists 6 rows with their relative paths', async () => {
  const fakes = await renderNewList(NESTED_FILES);
  await toggleSwitch('Include subfolders');
  await pressButton('Scan');

  expect(getRow('d.txt')).toHaveAccessibleName(/Sub\/d\.txt/);
  const records = await exportCsvRecords(fakes);
  expect(records.map(record => record.Path)).toEqual([
    'a.txt',
    'b.txt',
    'c.txt',
    'Sub',
    'Sub/d.txt',
    'Sub/e.txt',
  ]);
});

test('4. the PDF kind filter keeps 2 rows of 2 PDFs and 3 MP3s', async () => {
  const fakes = await renderNewList({
    'a.pdf': '',
    'b.pdf': '',
    'c.mp3': '',
    'd.mp3': '',
    'e.mp3': '',
  });
  await selectRadio('PDF');
  await pressButton('Scan');

  expect(screen.getByText('2 of 2 shown')).toBeOnTheScreen();
  expect(await exportCsvRecords(fakes)).toMatchObject([
    { Name: 'a.pdf' },
    { Name: 'b.pdf' },
  ]);
});

test('5. a search for "invoice" shows 1 of N rows', async () => {
  const fakes = await renderList({
    'Invoice_2023.pdf': '',
    'Letter.pdf': '',
    'notes.txt': '',
  });
  await enterText('Search', 'invoice');

  expect(getRowNames()).toEqual(['Invoice_2023.pdf']);
  expect(screen.getByText('1 of 3 shown')).toBeOnTheScreen();
  expect(await exportCsvRecords(fakes)).toMatchObject([
    { Name: 'Invoice_2023.pdf' },
  ]);
});

test('6. an edited title marks the row, is exported, and can be reverted', async () => {
  const fakes = await renderList({
    'a.jpg': buildJpeg({ xmp: buildXmpTitle('Harbour') }),
  });
  await editCell('a.jpg', 'Title', 'Draft');

  expect(getRow('a.jpg')).toHaveAccessibleName(/Edited/);
  expect(await exportCsvRecords(fakes)).toMatchObject([{ Title: 'Draft' }]);

  await openRow('a.jpg');
  await pressButton('Revert Title');
  expect(getField('Title')).toHaveDisplayValue('Harbour');
  await pressButton('Back');

  expect(getRow('a.jpg')).not.toHaveAccessibleName(/Edited/);
  expect(await exportCsvRecords(fakes)).toMatchObject([{ Title: 'Harbour' }]);
});

test('7. CSV quotes a name that has a comma and quotes', async () => {
  const fakes = await renderList({ 'a,"b".txt': 'abc' });

  const { bytes } = await exportList(fakes, 'CSV');

  const [, firstRow] = Buffer.from(bytes).toString().split('\r\n');
  expect(firstRow).toMatch(/^"a,""b""\.txt",3,/);
  expect(readCsvRecords(bytes)).toMatchObject([{ Name: 'a,"b".txt' }]);
});

test('8. a workbook of 5 picked photos has 5 thumbnails and a frozen header', async () => {
  const names = ['1.jpg', '2.jpg', '3.jpg', '4.jpg', '5.jpg'];
  const photos = names.map(name => buildJpeg({ xmp: buildXmpTitle(name) }));
  const fakes = createPlatformFakes(
    Object.fromEntries(names.map((name, index) => [name, photos[index]])),
  );
  fakes.device.pickedSource = pickFiles(names, { type: 'photos' });
  await renderApp(fakes);
  await pressButton('Pick photos');
  await pressButton('Scan');
  await pressButton('Export');
  await toggleSwitch('Thumbnails');
  await selectRadio('128 px');
  const createThumbnail = jest.spyOn(
    fakes.services.thumbnailGenerator,
    'createThumbnail',
  );

  const { bytes } = await saveExport(fakes);

  const images = readXlsxImages(bytes);
  expect(images.map(({ from }) => [from.column, from.row])).toEqual(
    [1, 2, 3, 4, 5].map(row => [0, row]),
  );
  expect(images.map(image => Buffer.from(image.bytes))).toEqual(photos);
  expect(
    createThumbnail.mock.calls.map(([request]) => request.maxSize),
  ).toEqual(names.map(() => 128));
  expect(readFrozenRowCount(bytes)).toBe(1);
  expect(await readXlsxRecords(bytes)).toMatchObject(
    names.map(Name => ({ Name })),
  );
});

test('9. Photo + EXIF gives signed decimal coordinates and a maps link', async () => {
  const exif = buildTiff(createGpsFields('S', [33, 51, 36], 'W', [70, 39, 0]));
  const fakes = await renderNewList({ 'a.jpg': buildJpeg({ exif }) });
  await selectRadio('Photo + EXIF');
  await pressButton('Scan');

  expect(await exportCsvRecords(fakes)).toMatchObject([
    {
      Latitude: '-33.86',
      Longitude: '-70.65',
      'Maps link': expect.stringMatching(/^https:.*-33\.86.*-70\.65/),
    },
  ]);
});

test('10. a scan with hashes gives the MD5 and SHA-256 of "abc"', async () => {
  const fakes = await renderNewList({ 'abc.txt': 'abc' });
  await toggleSwitch('Include hashes');
  await pressButton('Scan');

  expect(await exportCsvRecords(fakes)).toMatchObject([
    { MD5: ABC_MD5, 'SHA-256': ABC_SHA256 },
  ]);
});

test('11. Cancel keeps the rows so far in a partial list', async () => {
  const fakes = await renderBlockedScan();
  await pressButton('Cancel');
  await fakes.unblock();

  expect(
    screen.getByText('Partial list: the scan was cancelled.'),
  ).toBeOnTheScreen();
  const { fileName, bytes } = await exportList(fakes, 'CSV');
  expect(fileName).toBe('Source (partial).csv');
  expect(readCsvRecords(bytes)).toHaveLength(20);
  await pressButton('Back');
  expect(getRow('Source')).toHaveAccessibleName(/Partial.*20 rows/);
});

test('12. refused photo access is explained, with a link to the settings', async () => {
  const fakes = createPlatformFakes();
  fakes.device.photoStatus = 'refused';
  await renderApp(fakes);

  await pressButton('Pick photos');
  expect(getHeading('Photo access is off')).toBeOnTheScreen();
  await pressButton('Open Settings');

  expect(fakes.device.openSettingsCount).toBe(1);
  expect(getHeading('No lists yet')).toBeOnTheScreen();
});
