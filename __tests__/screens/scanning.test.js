import { screen } from '@testing-library/react-native';
import { ABC_MD5, getSourcePath, SOURCE_PATH } from '../../test/appFixtures';
import { createDirectorySource } from '../../test/fakes/fakeServices';
import {
  createFillableFakes,
  editCell,
  exportCsvRecords,
  LIST_NAME,
  renderBlockedScan,
  renderList,
  renderNewList,
  renderStoredList,
  THREE_FILES,
} from '../../test/screens/flows';
import {
  createPlatformFakes,
  renderApp,
  restartApp,
  setWindow,
} from '../../test/screens/renderApp';
import {
  blockCalls,
  getAnnouncements,
  getButton,
  getField,
  getRow,
  getRowNames,
  getToast,
  openRow,
  pressButton,
  pressButtonTwice,
  selectRadio,
} from '../../test/screens/steps';

const SOURCE_LOST_MESSAGE = 'Source no longer accessible; pick it again';

describe('a running scan', () => {
  test('shows its phase and the count found', async () => {
    await renderBlockedScan();

    expect(
      screen.getByRole('progressbar', { name: 'Reading Source' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('found').parent).toHaveTextContent('20found');
  });

  test('announces its phase', async () => {
    await renderBlockedScan();

    expect(getAnnouncements()).toEqual(
      expect.arrayContaining(['Looking through Source', 'Reading Source']),
    );
  });

  test('keeps the screen awake until it ends', async () => {
    const { device, unblock } = await renderBlockedScan();
    expect(device.isKeptAwake).toBe(true);

    await unblock();

    expect(device.isKeptAwake).toBe(false);
  });

  test('starts once on a double tap', async () => {
    const { services } = await renderNewList(THREE_FILES);
    const listDirectory = jest.spyOn(services.fileSystem, 'listDirectory');
    await pressButtonTwice('Scan');
    await pressButton('Back');

    expect(listDirectory).toHaveBeenCalledTimes(1);
    expect(getRow('Source')).toBeOnTheScreen();
  });

  test('shows a full disk, and finishes on Try again', async () => {
    const fakes = await renderApp(createFillableFakes());
    await pressButton('Pick folder');
    const unblock = blockCalls(fakes.services.fileSystem, 'listDirectory');
    await pressButton('Scan');
    fakes.setDiskFull(true);
    await unblock();
    expect(screen.getByText(/out of space/)).toBeOnTheScreen();

    fakes.setDiskFull(false);
    await pressButton('Try again');

    expect(screen.getByText('3 of 3 shown')).toBeOnTheScreen();
  });
});

describe('a partial list', () => {
  async function cancelDuringHashing() {
    const fakes = await renderNewList(THREE_FILES);
    const { fileSystem } = fakes.services;
    const unblock = blockCalls(fileSystem, 'computeHashes', 1);
    await selectRadio('Checksums');
    await pressButton('Scan');
    await pressButton('Cancel');
    await unblock();
    return fakes;
  }

  test('exports a hash that was not computed as a blank', async () => {
    const records = await exportCsvRecords(await cancelDuringHashing());

    expect(records.map(record => record.MD5)).toEqual([ABC_MD5, '', '']);
  });

  test('shows a hash that was not computed as a dash', async () => {
    await cancelDuringHashing();
    await openRow('c.txt');

    expect(getField('MD5, read only, —')).toBeOnTheScreen();
  });

  test('Continue does only the remaining work', async () => {
    const { services } = await cancelDuringHashing();
    const computeHashes = jest.spyOn(services.fileSystem, 'computeHashes');
    await pressButton('Continue');

    expect(computeHashes).toHaveBeenCalledTimes(2);
    expect(screen.queryByText(/^Partial list/)).toBeNull();
  });

  test('results from closing the app during a scan', async () => {
    await restartApp(await renderBlockedScan());
    await openRow('Source');

    expect(
      screen.getByText('Partial list: the scan was interrupted.'),
    ).toBeOnTheScreen();
    expect(getButton('Continue')).toBeOnTheScreen();
  });

  test('results from losing the source, with no row marked unreadable', async () => {
    const { disk, unblock } = await renderBlockedScan();
    disk.failPath(SOURCE_PATH);
    await unblock();

    expect(screen.getByText('20 of 20 shown')).toBeOnTheScreen();
    expect(screen.queryByText(/could not be read/)).toBeNull();
    await pressButton('Export');
    expect(screen.getByText(/This list is partial/)).toBeOnTheScreen();
  });

  test('at the row limit names the unfinished folders', async () => {
    await renderList(
      { 'Big/a.txt': '', 'Big/b.txt': '', 'Big/c.txt': '' },
      { entryLimit: 3 },
    );

    expect(
      screen.getByText(/stopped at the limit of 50,000 rows/),
    ).toBeOnTheScreen();
    await pressButton('Details');
    expect(screen.getByText('Big')).toBeOnTheScreen();
  });
});

describe('warnings', () => {
  async function renderUnreadableFile() {
    const fakes = createPlatformFakes(THREE_FILES);
    fakes.disk.failPath(getSourcePath('b.txt'));
    await renderStoredList(fakes);
  }

  test('Show lists only the unreadable rows, with the reason', async () => {
    await renderUnreadableFile();
    expect(screen.getByText('1 item could not be read.')).toBeOnTheScreen();

    await pressButton('Show');

    expect(screen.getByText('1 of 3 shown')).toBeOnTheScreen();
    expect(getRow('b.txt')).toHaveAccessibleName(/not allowed to open it/);
  });

  test('Show all returns to the table', async () => {
    await renderUnreadableFile();
    await pressButton('Show');
    await pressButton('Show all');

    expect(getRowNames()).toEqual(['a.txt', 'b.txt', 'c.txt']);
  });

  test('a short screen moves the notices into a sheet', async () => {
    setWindow({ width: 844, height: 390 });
    await renderUnreadableFile();
    await pressButton('Needs attention');
    await pressButton('Show');

    expect(screen.getByText('1 of 3 shown')).toBeOnTheScreen();
  });
});

describe('a scan with no rows', () => {
  test.each([
    ['Include subfolders', 'a.pdf'],
    ['List all kinds', 'Sub'],
  ])('offers "%s"', async (buttonName, expectedName) => {
    await renderList(
      { 'Sub/a.pdf': '' },
      { kindFilter: 'pdf', includeSubdirectories: false },
    );
    await pressButton(buttonName);
    await pressButton('Done');

    expect(getRowNames()).toEqual([expectedName]);
  });
});

describe('a lost source', () => {
  async function renderLostSource() {
    const fakes = await renderList();
    await editCell('a.txt', 'Title', 'Draft');
    fakes.disk.failPath(SOURCE_PATH);
    await restartApp(fakes);
    await openRow(LIST_NAME);
    return fakes;
  }

  test('is reported in the list and on Home', async () => {
    await renderLostSource();

    expect(screen.getByRole('alert')).toHaveTextContent(SOURCE_LOST_MESSAGE);
    await pressButton('Back');
    expect(getRow(LIST_NAME)).toHaveAccessibleName(/Source lost/);
  });

  test('leaves the list exportable', async () => {
    expect(await exportCsvRecords(await renderLostSource())).toHaveLength(3);
  });

  test('Pick again reconnects the list and keeps its edits', async () => {
    const fakes = await renderLostSource();
    for (const [name, content] of Object.entries(THREE_FILES)) {
      fakes.disk.writeFile(`Moved/${name}`, content);
    }
    fakes.device.pickedSource = createDirectorySource('Moved');
    await pressButton('Pick again');

    expect(screen.queryByText(SOURCE_LOST_MESSAGE)).toBeNull();
    expect((await exportCsvRecords(fakes))[0]).toMatchObject({
      Name: 'a.txt',
      Title: 'Draft',
    });
  });

  test('picking the wrong folder can be abandoned', async () => {
    const { device, disk } = await renderLostSource();
    disk.writeFile('Other/z.txt', 'z');
    device.pickedSource = createDirectorySource('Other');
    await pressButton('Pick again');
    await pressButton('Leave the list as it is');

    expect(getToast()).toHaveTextContent('The list was left as it is.');
    expect(getRowNames()).toEqual(['a.txt', 'b.txt', 'c.txt']);
  });
});
