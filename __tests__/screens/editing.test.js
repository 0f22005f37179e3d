import { screen } from '@testing-library/react-native';
import { getSourcePath, JPEG_BYTES } from '../../test/appFixtures';
import {
  createFillableFakes,
  exportCsvRecords,
  LIST_NAME,
  removeRow,
  renderList,
  renderStoredList,
  runListAction,
  THREE_FILES,
} from '../../test/screens/flows';
import { restartApp } from '../../test/screens/renderApp';
import {
  createRowPattern,
  enterText,
  getAnnouncements,
  getButton,
  getField,
  getHeading,
  getRow,
  getRowNames,
  getToast,
  openRow,
  pressButton,
} from '../../test/screens/steps';

async function renderEditor(
  contentByRelativePath = THREE_FILES,
  rowName = 'a.txt',
) {
  const fakes = await renderList(contentByRelativePath);
  await openRow(rowName);
  return fakes;
}

describe('the row editor', () => {
  test('has 52 editable fields, and 3 that are read-only', async () => {
    await renderEditor();

    expect(screen.getAllByPlaceholderText(/^Add/)).toHaveLength(52);
    expect(
      screen
        .getAllByLabelText(/read only/)
        .map(field => field.props['aria-label'].split(',')[0]),
    ).toEqual(['MD5', 'SHA-256', 'Total pixels']);
  });

  test('says that it changes the list only, and leaves the file', async () => {
    const { disk } = await renderEditor();
    await enterText('Name', 'renamed.txt');

    expect(screen.getByText(/never the file/)).toBeOnTheScreen();
    expect(disk.hasPath(getSourcePath('a.txt'))).toBe(true);
  });

  test('saves an edit as it is typed', async () => {
    const fakes = await renderEditor();
    await enterText('Name', 'first.txt');
    await restartApp(fakes);
    await openRow(LIST_NAME);

    expect(getRowNames()).toEqual(['first.txt', 'b.txt', 'c.txt']);
  });

  test('accepts a size with a unit, a duration and a blank', async () => {
    const fakes = await renderEditor({ 'a.txt': 'abc' });
    await enterText('Size', ' 2.5 MB ');
    await enterText('Duration', '3:25');
    await enterText('Path', '');
    await pressButton('Back');

    expect(await exportCsvRecords(fakes)).toMatchObject([
      { Size: '2500000', Duration: '205', Path: '' },
    ]);
  });

  test('derives dimensions and total pixels from an edited width', async () => {
    await renderEditor({ 'a.jpg': JPEG_BYTES }, 'a.jpg');
    await enterText('Pixel width', '50');

    expect(getField('Dimensions')).toHaveDisplayValue('50 × 2');
    expect(getField('Total pixels, read only, 100')).toBeOnTheScreen();
  });

  test('shows a full disk, keeps the text, and saves once there is space', async () => {
    const fakes = await renderStoredList(createFillableFakes());
    await openRow('a.txt');
    fakes.setDiskFull(true);
    await enterText('Name', 'first');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^Not saved\. This device is out of space/,
    );
    expect(getField('Name')).toHaveDisplayValue('first');

    fakes.setDiskFull(false);
    await enterText('Name', 'first.txt');
    await pressButton('Back');
    expect(getRow('first.txt')).toBeOnTheScreen();
  });
});

describe('invalid input', () => {
  async function enterInvalidSize() {
    const fakes = await renderEditor();
    await enterText('Size', '40');
    await enterText('Size', '40x');
    return fakes;
  }

  test('gets a message with an example', async () => {
    await enterInvalidSize();

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a size, such as 2.5 MB.',
    );
  });

  test('is announced', async () => {
    await enterInvalidSize();

    expect(getAnnouncements()).toContain('Enter a size, such as 2.5 MB.');
  });

  test('is not saved, nor is its valid prefix', async () => {
    await enterInvalidSize();
    await pressButton('Back');
    await pressButton('Discard');

    expect(getRow('a.txt')).toHaveAccessibleName(/^a\.txt, 3 bytes/);
  });

  test.each(['Back', 'Next row'])(
    'stays after "%s" and Keep editing',
    async buttonName => {
      await enterInvalidSize();
      await pressButton(buttonName);
      await pressButton('Keep editing');

      expect(getField('Size')).toHaveDisplayValue('40x');
    },
  );

  test('is cleared by Revert, so leaving asks nothing', async () => {
    await enterInvalidSize();
    await pressButton('Revert Size');
    await pressButton('Back');

    expect(getHeading(LIST_NAME)).toBeOnTheScreen();
  });
});

describe('previous and next', () => {
  test('step through the shown rows and stop at the ends', async () => {
    await renderList({ 'a.txt': '', 'b.pdf': '', 'c.txt': '' });
    await enterText('Search', 'txt');
    await openRow('a.txt');
    expect(getButton('Previous row')).toBeDisabled();

    await pressButton('Next row');

    expect(getField('Name')).toHaveDisplayValue('c.txt');
    expect(screen.getByText(/^2 of 2/)).toBeOnTheScreen();
    expect(getButton('Next row')).toBeDisabled();
  });

  test('keep their order when an edit moves the row', async () => {
    await renderEditor();
    await enterText('Path', 'z.txt');
    await pressButton('Next row');

    expect(getField('Name')).toHaveDisplayValue('b.txt');
  });
});

describe('Delete mode', () => {
  test('a removed row is not counted or exported', async () => {
    const fakes = await renderList();
    await removeRow('b.txt');

    expect(screen.getByText('2 of 2 shown')).toBeOnTheScreen();
    expect(await exportCsvRecords(fakes)).toMatchObject([
      { Name: 'a.txt' },
      { Name: 'c.txt' },
    ]);
  });

  test('a removal is announced', async () => {
    await renderList();
    await removeRow('b.txt');

    expect(getAnnouncements()).toContain('1 row removed');
  });

  test('Undo restores only the last removal', async () => {
    await renderList();
    await removeRow('a.txt');
    await removeRow('b.txt');
    await pressButton('Undo');

    expect(getRowNames()).toEqual(['b.txt', 'c.txt']);
  });

  test('Undo works after leaving the list', async () => {
    await renderList();
    await removeRow('a.txt');
    await pressButton('Back');
    await pressButton('Undo');

    expect(getRow(LIST_NAME)).toHaveAccessibleName(/3 rows/);
  });

  test('removed rows can be restored after a restart', async () => {
    const fakes = await renderList();
    await removeRow('a.txt');
    await restartApp(fakes);
    await openRow(LIST_NAME);
    await runListAction('Restore 1 removed row');

    expect(getRowNames()).toEqual(['a.txt', 'b.txt', 'c.txt']);
  });

  test('a selected row that the search hides is not removed', async () => {
    await renderList();
    await pressButton('Delete');
    await pressButton('Select all');
    await enterText('Search', 'b.');
    await pressButton('Remove 1 row');
    await pressButton('Clear search');

    expect(getRowNames()).toEqual(['a.txt', 'c.txt']);
  });

  test('removing every row offers to restore them', async () => {
    await renderList();
    await pressButton('Delete');
    await pressButton('Select all');
    await pressButton('Remove 3 rows');

    expect(getHeading('Every row was removed')).toBeOnTheScreen();
    await pressButton('Restore 3 removed rows');
    expect(getRowNames()).toHaveLength(3);
  });

  test('a full disk is shown, and the selection stays', async () => {
    const fakes = await renderStoredList(createFillableFakes());
    fakes.setDiskFull(true);
    await removeRow('a.txt');

    expect(getToast()).toHaveTextContent(/out of space/);
    expect(
      screen.getByRole('checkbox', { name: createRowPattern('a.txt') }),
    ).toBeChecked();
  });
});
