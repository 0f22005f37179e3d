import { fireEvent, screen, within } from '@testing-library/react-native';
import * as cellText from '../../src/common/cellText';
import {
  ABC_SHA256,
  createNumberedFiles,
  getSourcePath,
  JPEG_BYTES,
} from '../../test/appFixtures';
import {
  editCell,
  LIST_NAME,
  renderList,
  renderStoredList,
} from '../../test/screens/flows';
import { createPlatformFakes, restartApp } from '../../test/screens/renderApp';
import {
  enterText,
  getButton,
  getField,
  getHeading,
  getRow,
  getRowNames,
  openRow,
  pressButton,
  runEvent,
  selectRadio,
  toggleCheckbox,
} from '../../test/screens/steps';

const getLocalTime = (day, hour) => new Date(2026, 8, day, hour).getTime();

function renderMixedList() {
  const fakes = createPlatformFakes();
  for (const [name, sizeBytes, modifiedAt] of [
    ['Café 2.pdf', 3000, getLocalTime(1, 0)],
    ['Café 10.txt', 1000, getLocalTime(10, 23)],
    ['notes.txt', 2000, Date.now()],
  ]) {
    fakes.disk.writeFile(getSourcePath(name), 'x'.repeat(sizeBytes), {
      modifiedAt,
    });
  }
  return renderStoredList(fakes);
}

async function filterByKind(kindLabel) {
  await pressButton('Kind');
  await toggleCheckbox(kindLabel);
  await pressButton('Apply');
}

async function enterSizeRange(minText, maxText) {
  await pressButton('Size');
  await enterText('At least', minText);
  await enterText('At most', maxText);
}

async function pickDate(boundLabel, day) {
  await pressButton(`${boundLabel}: Any date`);
  const [datePicker] = screen.container.queryAll(
    element => element.type === 'FakeDatePicker' && element.props.isVisible,
  );
  await runEvent(() =>
    datePicker.props.onConfirm(new Date(getLocalTime(day, 12))),
  );
}

describe('search and filters', () => {
  test('search ignores case and accents', async () => {
    await renderMixedList();
    await enterText('Search', 'CAFE');

    expect(getRowNames()).toEqual(['Café 2.pdf', 'Café 10.txt']);
  });

  test('search finds an edited value', async () => {
    await renderList();
    await editCell('b.txt', 'Tags', 'urgent');
    await enterText('Search', 'urgent');

    expect(getRowNames()).toEqual(['b.txt']);
  });

  test('a row must pass the search and the kind filter', async () => {
    await renderMixedList();
    await enterText('Search', 'cafe');
    await filterByKind('Documents');

    expect(getRowNames()).toEqual(['Café 10.txt']);
  });

  test('a size range includes both ends', async () => {
    await renderMixedList();
    await enterSizeRange('2 KB', '3000');
    await pressButton('Apply');

    expect(getRowNames()).toEqual(['Café 2.pdf', 'notes.txt']);
  });

  test.each([
    ['2 MB', '1 MB', '“At most” must not be smaller than “At least”.'],
    ['large', '', 'Enter a size, such as 2.5 MB.'],
  ])(
    'the size range %j to %j is refused',
    async (minText, maxText, expectedMessage) => {
      await renderMixedList();
      await enterSizeRange(minText, maxText);

      expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
      expect(getButton('Apply')).toBeDisabled();
    },
  );

  test('a date range includes both end days', async () => {
    await renderMixedList();
    await pressButton('Modified');
    await pickDate('From', 1);
    await pickDate('To', 10);
    await pressButton('Apply');

    expect(getRowNames()).toEqual(['Café 2.pdf', 'Café 10.txt']);
  });

  test('a reversed date range is refused', async () => {
    await renderMixedList();
    await pressButton('Modified');
    await pickDate('From', 10);
    await pickDate('To', 1);

    expect(screen.getByRole('alert')).toHaveTextContent(/must not be later/);
    expect(getButton('Apply')).toBeDisabled();
  });

  test('the Today preset keeps the files of today', async () => {
    await renderMixedList();
    await pressButton('Modified');
    await selectRadio('Today');
    await pressButton('Apply');

    expect(getRowNames()).toEqual(['notes.txt']);
  });

  test('Clear removes one filter and keeps the search', async () => {
    await renderMixedList();
    await enterText('Search', 'cafe');
    await filterByKind('PDF');
    await pressButton('Kind: PDF');
    await pressButton('Clear');

    expect(screen.getByText('2 of 3 shown')).toBeOnTheScreen();
  });

  test('no match offers to clear everything', async () => {
    await renderMixedList();
    await filterByKind('PDF');
    await enterText('Search', 'notes');

    expect(getHeading('No rows match')).toBeOnTheScreen();
    await pressButton('Clear search and filters');
    expect(screen.getByText('3 of 3 shown')).toBeOnTheScreen();
  });

  test('they and the mounted rows survive a visit to the row editor', async () => {
    await renderMixedList();
    await enterText('Search', 'cafe');
    await filterByKind('Documents');
    const rowList = screen.getByTestId('table-rows');
    await editCell('Café 10.txt', 'Title', 'Draft');

    expect(getField('Search')).toHaveDisplayValue('cafe');
    expect(getRowNames()).toEqual(['Café 10.txt']);
    expect(rowList).toBeOnTheScreen();
  });

  test('they are cleared when a list is opened again', async () => {
    await renderMixedList();
    await enterText('Search', 'cafe');
    await pressButton('Back');
    await openRow(LIST_NAME);

    expect(screen.getByText('3 of 3 shown')).toBeOnTheScreen();
  });
});

describe('sorting', () => {
  test('the default order is natural, by path', async () => {
    await renderMixedList();

    expect(getRowNames()).toEqual(['Café 2.pdf', 'Café 10.txt', 'notes.txt']);
  });

  test('a header sorts ascending, then descending', async () => {
    await renderMixedList();

    await pressButton('Sort by Size');
    expect(getRowNames()).toEqual(['Café 10.txt', 'notes.txt', 'Café 2.pdf']);

    await pressButton('Sort by Size, now ascending');
    expect(getRowNames()).toEqual(['Café 2.pdf', 'notes.txt', 'Café 10.txt']);
  });

  test('the sort sheet puts blanks last, even descending', async () => {
    await renderList({ 'Folder/a.txt': 'a', 'b.txt': 'bb' });
    await pressButton('Sort');
    await selectRadio('Size');
    await selectRadio('Descending');
    await pressButton('Apply');

    expect(getRowNames()).toEqual(['b.txt', 'a.txt', 'Folder']);
  });
});

describe('pictures', () => {
  test('the tile view survives a restart, and a tile opens its row', async () => {
    const fakes = await renderList();
    await pressButton('Show as tiles');
    await restartApp(fakes);
    await openRow(LIST_NAME);
    await pressButton('b.txt, 2 bytes');

    expect(getField('Name')).toHaveDisplayValue('b.txt');
  });

  test('only a decodable image gets a thumbnail', async () => {
    await renderList({ 'a.jpg': JPEG_BYTES, 'b.jpg': 'damaged', 'c.txt': '' });

    expect(
      within(screen.getByTestId('table-rows')).getAllByTestId('thumbnail', {
        includeHiddenElements: true,
      }),
    ).toHaveLength(1);
  });
});

describe('rendering cost', () => {
  /** Resolves to the number of text nodes in the rows of a table with all 55 columns. */
  async function countMountedCells(rowCount) {
    await renderList(createNumberedFiles(rowCount), { preset: 'all' });
    const cellCount = within(screen.getByTestId('table-rows')).getAllByText(
      /.*/,
    ).length;
    await screen.unmount();
    return cellCount;
  }

  test('an edit re-renders one row', async () => {
    await renderList();
    await openRow('b.txt');
    const getCellText = jest.spyOn(cellText, 'getCellText');
    await enterText('Size', '7');
    await pressButton('Back');
    const renderedKeys = getCellText.mock.calls.map(([entry]) => entry.key);
    getCellText.mockRestore();

    expect(getRow('b.txt')).toHaveAccessibleName(/7 bytes/);
    expect(new Set(renderedKeys)).toEqual(new Set(['b.txt']));
  });

  test('the mounted cell count does not follow the row count', async () => {
    expect(await countMountedCells(1000)).toBe(await countMountedCells(100));
  });

  test('scrolling sideways mounts the columns that come into view', async () => {
    await renderList({ 'a.txt': 'abc' }, { preset: 'checksums' });
    expect(screen.queryByText(ABC_SHA256)).toBeNull();

    await fireEvent.scroll(screen.getByTestId('table'), {
      nativeEvent: { contentOffset: { x: 800, y: 0 } },
    });

    expect(screen.getByText(ABC_SHA256)).toBeOnTheScreen();
  });
});
