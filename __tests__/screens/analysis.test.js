import { screen } from '@testing-library/react-native';
import { getSourcePath, SOURCE_PATH } from '../../test/appFixtures';
import { createDirectorySource } from '../../test/fakes/fakeServices';
import { readCsvRecords } from '../../test/readExport';
import {
  exportCsvRecords,
  renderList,
  runListAction,
  THREE_FILES,
} from '../../test/screens/flows';
import {
  blockCalls,
  enterText,
  getButton,
  getField,
  getHeading,
  getRadio,
  getRowNames,
  getToast,
  pressButton,
  queryButton,
  selectRadio,
  toggleCheckbox,
} from '../../test/screens/steps';

describe('Summary', () => {
  const FILES = { 'a.txt': 'abc', 'Sub/b.txt': 'bb', 'c.pdf': 'x'.repeat(10) };

  test('gives the count and size of each kind', async () => {
    await renderList(FILES);
    await runListAction('Summary');

    expect(getButton(/Documents/)).toHaveTextContent(/2 files · 5 bytes/);
    expect(getButton(/PDF/)).toHaveTextContent(/1 file · 10 bytes/);
  });

  test('covers only the shown rows', async () => {
    await renderList(FILES);
    await enterText('Search', 'txt');
    await runListAction('Summary');

    expect(screen.getByText('2 of 4 shown')).toBeOnTheScreen();
    expect(queryButton(/PDF/)).toBeNull();
  });

  test('a kind filters the list', async () => {
    await renderList(FILES);
    await runListAction('Summary');
    await pressButton(/PDF/);

    expect(getRowNames()).toEqual(['c.pdf']);
  });

  test('one of the largest files opens in the row editor', async () => {
    await renderList(FILES);
    await runListAction('Summary');
    await pressButton(/c ?\.pdf/);

    expect(getField('Name')).toHaveDisplayValue('c.pdf');
  });

  test('says when there is no file', async () => {
    await renderList({});
    await runListAction('Summary');

    expect(getHeading('No files to sum up')).toBeOnTheScreen();
  });
});

describe('Duplicates', () => {
  const FILES = {
    'a.txt': 'abc',
    'b.txt': 'abd',
    'z.txt': 'abc',
    'empty-1.txt': '',
    'empty-2.txt': '',
  };

  test('shows identical files together, with the space they waste', async () => {
    const fakes = await renderList(FILES);
    await toggleCheckbox('Duplicates');

    expect(
      screen.getByText('1 set of duplicates. The extra copies take 3 bytes.'),
    ).toBeOnTheScreen();
    expect(await exportCsvRecords(fakes)).toMatchObject([
      { Name: 'a.txt' },
      { Name: 'z.txt' },
    ]);
  });

  test('turning the chip off shows every row', async () => {
    await renderList(FILES);
    await toggleCheckbox('Duplicates');
    await toggleCheckbox('Duplicates');

    expect(getRowNames()).toHaveLength(5);
  });

  test('says when there are none', async () => {
    await renderList();
    await toggleCheckbox('Duplicates');

    expect(getToast()).toHaveTextContent('No duplicates found.');
  });

  test('Cancel returns to the unfiltered list', async () => {
    const { services } = await renderList(FILES);
    const unblock = blockCalls(services.fileSystem, 'computeHashes');
    await toggleCheckbox('Duplicates');
    await pressButton('Cancel');
    await unblock();

    expect(screen.getByText('5 of 5 shown')).toBeOnTheScreen();
  });
});

describe('Check a copy', () => {
  const DAMAGED_COPY = {
    'a.txt': 'abd',
    'Moved/b.txt': 'bb',
    'new.txt': 'new file',
  };

  async function renderVerification(copyFiles, options) {
    const fakes = await renderList(THREE_FILES, options);
    for (const [path, content] of Object.entries(copyFiles)) {
      fakes.disk.writeFile(`Copy/${path}`, content);
    }
    fakes.device.pickedSource = createDirectorySource('Copy');
    await runListAction('Check a copy');
    return fakes;
  }

  const pickCopy = () => pressButton('Pick the copy’s folder');

  test('an exact copy succeeds, and leaving releases its grant', async () => {
    const { device } = await renderVerification(THREE_FILES);
    await pickCopy();

    expect(getHeading('Every file is identical')).toBeOnTheScreen();
    await pressButton('Back');
    expect(device.releasedUris).toEqual([device.pickedSource.uri]);
  });

  test('problems come first, and the other results are a filter away', async () => {
    await renderVerification(DAMAGED_COPY);
    await pickCopy();

    expect(getHeading('2 files need a look')).toBeOnTheScreen();
    expect(screen.getByText('Same size, different content')).toBeOnTheScreen();
    await selectRadio('Moved 1');
    expect(screen.getByText('Now at Moved/b.txt')).toBeOnTheScreen();
  });

  test('the exported report has each file once', async () => {
    const { device } = await renderVerification(DAMAGED_COPY);
    await pickCopy();
    await pressButton('Export report');
    await pressButton('CSV');

    expect(readCsvRecords(device.savedFiles[0].bytes)).toMatchObject([
      { Path: 'a.txt', Result: 'Changed' },
      { Path: 'b.txt', Result: 'Moved' },
      { Path: 'c.txt', Result: 'Missing' },
      { Path: 'new.txt', Result: 'New' },
    ]);
  });

  test('names what the list leaves out', async () => {
    await renderVerification(THREE_FILES, {
      kindFilter: 'document',
      includeSubdirectories: false,
    });
    await pickCopy();

    expect(
      screen.getByText(
        'Left out: files in subfolders; every kind but Documents.',
      ),
    ).toBeOnTheScreen();
  });

  test('finds damage in the originals of a list with hashes', async () => {
    const { disk } = await renderVerification({}, { includeHashes: true });
    disk.writeFile(getSourcePath('a.txt'), 'abd');
    await pressButton('Check the original files');

    expect(getHeading('1 file needs a look')).toBeOnTheScreen();
  });

  test('a list without hashes offers to compute them instead of checking the originals', async () => {
    await renderVerification({});
    await pressButton('Compute hashes');
    await runListAction('Check a copy');

    expect(getButton('Check the original files')).toBeOnTheScreen();
  });

  test('never compares the originals with themselves', async () => {
    const { device } = await renderVerification({});
    device.pickedSource = createDirectorySource(SOURCE_PATH);
    await pickCopy();

    expect(getHeading('The check is incomplete')).toBeOnTheScreen();
    expect(getRadio('Not checked 3')).toBeChecked();
  });

  test.each(['listDirectory', 'computeHashes'])(
    'Cancel during %s never reports success',
    async operationName => {
      const { services } = await renderVerification(THREE_FILES);
      const unblock = blockCalls(services.fileSystem, operationName);
      await pickCopy();
      await pressButton('Cancel');
      await unblock();

      expect(getHeading('The check is incomplete')).toBeOnTheScreen();
    },
  );

  test('an unreadable copy can be tried again', async () => {
    const { disk } = await renderVerification(THREE_FILES);
    disk.failPath('Copy');
    await pickCopy();
    expect(getHeading('The folder could not be checked')).toBeOnTheScreen();

    disk.restorePath('Copy');
    await pressButton('Try again');

    expect(getHeading('Every file is identical')).toBeOnTheScreen();
  });

  test('leaving after a failure releases the grant', async () => {
    const { device, disk } = await renderVerification(THREE_FILES);
    disk.failPath('Copy');
    await pickCopy();
    await pressButton('Back');

    expect(device.releasedUris).toEqual([device.pickedSource.uri]);
  });
});
