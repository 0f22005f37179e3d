import { screen } from '@testing-library/react-native';
import {
  ABC_MD5,
  getSourcePath,
  pickFiles,
  SOURCE_PATH,
} from '../../test/appFixtures';
import {
  createFillableFakes,
  editCell,
  exportCsvRecords,
  removeRow,
  renderList,
  renderStoredList,
  runListAction,
  THREE_FILES,
} from '../../test/screens/flows';
import { createPlatformFakes } from '../../test/screens/renderApp';
import {
  blockCalls,
  getButton,
  getHeading,
  getRowNames,
  getToast,
  pressButton,
  queryButton,
} from '../../test/screens/steps';

describe('the report', () => {
  test('says when nothing changed', async () => {
    await renderList();
    await pressButton('Rescan');

    expect(getToast()).toHaveTextContent('The list is up to date.');
  });

  test('counts added, changed and missing rows, and names the missing', async () => {
    const { disk } = await renderList();
    disk.writeFile(getSourcePath('d.txt'), 'd');
    disk.writeFile(getSourcePath('e.txt'), 'e');
    disk.writeFile(getSourcePath('a.txt'), 'longer');
    disk.removePath(getSourcePath('b.txt'));
    await pressButton('Rescan');

    expect(screen.getByText('added').parent).toHaveTextContent('2added');
    expect(screen.getByText('changed').parent).toHaveTextContent('1changed');
    expect(screen.getByText('no longer found').parent).toHaveTextContent(
      '1no longer found',
    );
    expect(screen.getByText('b.txt')).toBeOnTheScreen();
    await pressButton('Done');
    expect(getRowNames()).toEqual(['a.txt', 'c.txt', 'd.txt', 'e.txt']);
  });
});

describe('dropping rows', () => {
  async function rescanWithMostFilesMissing() {
    const { disk } = await renderList();
    disk.removePath(getSourcePath('a.txt'));
    disk.removePath(getSourcePath('b.txt'));
    await pressButton('Rescan');
  }

  test('more than half needs consent', async () => {
    await rescanWithMostFilesMissing();
    expect(getHeading('2 of 3 rows no longer found')).toBeOnTheScreen();

    await pressButton('Drop 2 rows');
    await pressButton('Done');

    expect(getRowNames()).toEqual(['c.txt']);
  });

  test.each(['Keep the rows', 'Dismiss'])(
    '"%s" drops nothing',
    async buttonName => {
      await rescanWithMostFilesMissing();
      await pressButton(buttonName);

      expect(getRowNames()).toEqual(['a.txt', 'b.txt', 'c.txt']);
    },
  );

  test('a cancelled rescan drops nothing', async () => {
    const { disk, services } = await renderList();
    disk.removePath(getSourcePath('a.txt'));
    const unblock = blockCalls(services.fileSystem, 'listDirectory');
    await pressButton('Rescan');
    await pressButton('Cancel');
    await unblock();

    expect(getRowNames()).toEqual(['a.txt', 'b.txt', 'c.txt']);
  });

  test('an unreadable source drops nothing', async () => {
    const { disk } = await renderList();
    disk.failPath(SOURCE_PATH);
    await pressButton('Rescan');

    expect(getButton('Pick again')).toBeOnTheScreen();
    expect(getRowNames()).toEqual(['a.txt', 'b.txt', 'c.txt']);
  });

  test('edits and removals stay with their files', async () => {
    await renderList();
    await editCell('a.txt', 'Name', 'first.txt');
    await removeRow('b.txt');
    await pressButton('Rescan');

    expect(getRowNames()).toEqual(['first.txt', 'c.txt']);
  });
});

describe('a hash that changed without the size or date', () => {
  async function rescanDamagedFile() {
    const fakes = await renderList({ 'a.txt': 'abc' }, { preset: 'checksums' });
    fakes.disk.writeFile(getSourcePath('a.txt'), 'abd');
    await pressButton('Rescan');
    return fakes;
  }

  test('is reported, and the stored hash is kept', async () => {
    const fakes = await rescanDamagedFile();

    expect(screen.getByRole('alert')).toHaveTextContent(
      '1 file may be damaged.',
    );
    expect(await exportCsvRecords(fakes)).toMatchObject([{ MD5: ABC_MD5 }]);
  });

  test('replaces the stored hash once accepted', async () => {
    const fakes = await rescanDamagedFile();
    await pressButton('Review');
    expect(screen.getByText('a.txt')).toBeOnTheScreen();
    await pressButton('Accept the new hashes');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(await exportCsvRecords(fakes)).toMatchObject([
      { MD5: '4911e516e5aa21d327512e0c8b197616' },
    ]);
  });
});

describe('picked files', () => {
  function renderPickedList(options) {
    const fakes = createPlatformFakes(THREE_FILES);
    fakes.device.pickedSource = pickFiles(['a.txt'], options);
    return renderStoredList(fakes);
  }

  test('Add files adds only the new ones', async () => {
    const { device } = await renderPickedList();
    device.pickedSource = pickFiles(['a.txt', 'c.txt']);
    await runListAction('Add files');

    expect(getToast()).toHaveTextContent('1 row added');
    expect(getRowNames()).toEqual(['a.txt', 'c.txt']);
  });

  test('a failed Add files offers no retry, because the pick is released', async () => {
    const fakes = createFillableFakes();
    fakes.device.pickedSource = pickFiles(['a.txt']);
    await renderStoredList(fakes);
    fakes.device.pickedSource = pickFiles(['c.txt']);
    fakes.setDiskFull(true);
    await runListAction('Add files');

    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
    expect(queryButton('Try again')).toBeNull();
    await pressButton('Back');
    expect(getRowNames()).toEqual(['a.txt']);
  });

  test('a folder list has no Add files', async () => {
    await renderList();
    await pressButton('More');

    expect(getButton('Rename')).toBeOnTheScreen();
    expect(queryButton(/^Add /)).toBeNull();
  });

  test('temporary access asks to pick again, and keeps the edits', async () => {
    const { device, disk } = await renderPickedList({
      isAccessTemporary: true,
    });
    await editCell('a.txt', 'Name', 'first.txt');
    disk.failPath(getSourcePath('a.txt'));
    disk.writeFile(getSourcePath('Again/a.txt'), 'abc');
    device.pickedSource = pickFiles(['Again/a.txt']);

    await pressButton('Rescan');
    expect(getHeading('Pick the files again')).toBeOnTheScreen();
    await pressButton('Pick files');

    expect(getRowNames()).toEqual(['first.txt']);
    expect(screen.queryByText(/could not be read/)).toBeNull();
  });
});
