import { screen } from '@testing-library/react-native';
import {
  ABC_SHA256,
  getSourcePath,
  JPEG_BYTES,
  SOURCE_PATH,
} from '../../test/appFixtures';
import {
  readCsvRecords,
  readXlsxImages,
  readXlsxRecords,
} from '../../test/readExport';
import {
  editCell,
  exportList,
  LIST_NAME,
  renderList,
  renderStoredList,
  saveExport,
  THREE_FILES,
} from '../../test/screens/flows';
import { createPlatformFakes, restartApp } from '../../test/screens/renderApp';
import {
  enterText,
  getButton,
  getHeading,
  getRadio,
  getSwitch,
  getToast,
  openRow,
  pressButton,
  selectRadio,
  toggleSwitch,
} from '../../test/screens/steps';

async function renderExport(contentByRelativePath, options) {
  const fakes = await renderList(contentByRelativePath, options);
  await pressButton('Export');
  return fakes;
}

describe('rows', () => {
  test.each([
    ['Shown (1)', ['b.txt']],
    ['All (3)', ['a.txt', 'b.txt', 'c.txt']],
  ])('the scope "%s" writes %j', async (scopeName, expectedNames) => {
    const fakes = await renderList();
    await enterText('Search', 'b.');
    await pressButton('Export');
    await selectRadio('CSV');
    await selectRadio(scopeName);

    const { bytes } = await saveExport(fakes);

    expect(readCsvRecords(bytes).map(record => record.Name)).toEqual(
      expectedNames,
    );
  });

  test('a workbook follows the order on screen, with numbers as numbers', async () => {
    const fakes = await renderList();
    await pressButton('Sort by Size');

    const { fileName, bytes } = await exportList(fakes, 'Excel');

    expect(fileName).toBe('Holiday.xlsx');
    expect(await readXlsxRecords(bytes)).toMatchObject([
      { Name: 'c.txt', Size: 1 },
      { Name: 'b.txt', Size: 2 },
      { Name: 'a.txt', Size: 3 },
    ]);
  });

  test('no shown row disables the button and says why', async () => {
    await renderList();
    await enterText('Search', 'absent');
    await pressButton('Export');

    expect(screen.getByText(/There are no rows to export/)).toBeOnTheScreen();
    expect(getButton('Export 0 rows')).toBeDisabled();
  });
});

describe('choices', () => {
  test('CSV shows the delimiter and recommends Excel for Excel', async () => {
    await renderExport();
    await selectRadio('CSV');

    expect(getRadio('Comma')).toBeChecked();
    expect(screen.getByText(/the Excel format is safer/)).toBeOnTheScreen();
  });

  test('are remembered after a restart', async () => {
    const fakes = await renderExport({ 'a.jpg': JPEG_BYTES });
    await toggleSwitch('Thumbnails');
    await selectRadio('64 px');
    await selectRadio('All (1)');
    await selectRadio('CSV');
    await restartApp(fakes);
    await openRow(LIST_NAME);
    await pressButton('Export');

    expect(getRadio('CSV')).toBeChecked();
    expect(getRadio('All (1)')).toBeChecked();
    await selectRadio('Excel');
    expect(getRadio('64 px')).toBeChecked();
  });

  test('a list without hashes or images offers no checksum file or thumbnails', async () => {
    await renderExport();

    expect(screen.queryByRole('radio', { name: 'Checksums' })).toBeNull();
    expect(getSwitch('Thumbnails')).toBeDisabled();
  });

  test('the checksum file uses the scanned path, not its edit', async () => {
    const fakes = await renderList({ 'a.txt': 'abc' }, { includeHashes: true });
    await editCell('a.txt', 'Path', 'edited.txt');

    const { bytes } = await exportList(fakes, 'Checksums');

    expect(Buffer.from(bytes).toString()).toBe(`${ABC_SHA256}  a.txt\n`);
  });
});

describe('notices before writing', () => {
  test('a partial list', async () => {
    await renderExport(THREE_FILES, { entryLimit: 2 });

    expect(screen.getByText(/This list is partial/)).toBeOnTheScreen();
  });

  test('unreadable files', async () => {
    const fakes = createPlatformFakes(THREE_FILES);
    fakes.disk.failPath(getSourcePath('a.txt'));
    await renderStoredList(fakes);
    await pressButton('Export');

    expect(screen.getByText(/^1 item could not be read, so/)).toBeOnTheScreen();
  });

  test('missing hashes', async () => {
    await renderExport(THREE_FILES, { preset: 'all' });

    expect(
      screen.getByText(/^Hashes are not computed for 3 files/),
    ).toBeOnTheScreen();
  });

  test('an unreachable source, when thumbnails are on', async () => {
    const { disk } = await renderExport({ 'a.jpg': JPEG_BYTES });
    disk.failPath(SOURCE_PATH);
    await toggleSwitch('Thumbnails');

    expect(
      screen.getByText(/some thumbnails may be missing/),
    ).toBeOnTheScreen();
  });
});

describe('thumbnails', () => {
  test('an image that fails to decode is counted', async () => {
    const fakes = await renderExport({
      'a.jpg': 'damaged',
      'b.jpg': JPEG_BYTES,
    });
    await toggleSwitch('Thumbnails');

    const { bytes } = await saveExport(fakes);

    expect(getToast()).toHaveTextContent(
      'Saved Holiday.xlsx. 1 thumbnail could not be made.',
    );
    expect(readXlsxImages(bytes).map(({ from }) => from.row)).toEqual([2]);
  });

  test('more than 2,000 images are written only after consent', async () => {
    const fakes = await renderExport(
      Object.fromEntries(
        Array.from({ length: 2001 }, (_, index) => [
          `${index}.jpg`,
          JPEG_BYTES,
        ]),
      ),
    );
    await toggleSwitch('Thumbnails');
    await pressButton('Export 2,001 rows');
    expect(getHeading('2,001 images are too many')).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(fakes.disk.getOutputPaths()).toEqual([]);

    await pressButton('Export 2,001 rows');
    await pressButton('Continue');

    const [{ bytes }] = fakes.device.savedFiles;
    expect(readXlsxImages(bytes)).toHaveLength(2000);
    expect(await readXlsxRecords(bytes)).toHaveLength(2001);
  });
});
