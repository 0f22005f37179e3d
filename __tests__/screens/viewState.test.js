import { screen } from '@testing-library/react-native';
import { getSourcePath } from '../../test/appFixtures';
import {
  exportCsvRecords,
  removeRow,
  renderList,
  renderStoredList,
  THREE_FILES,
} from '../../test/screens/flows';
import { createPlatformFakes } from '../../test/screens/renderApp';
import {
  enterText,
  getHeading,
  getRowNames,
  openRow,
  pressButton,
  toggleCheckbox,
  toggleSwitch,
} from '../../test/screens/steps';

test('Duplicates drops a set whose extra copy has been removed', async () => {
  await renderList({
    'a.txt': 'same',
    'b.txt': 'same',
    'c.txt': 'equal',
    'd.txt': 'equal',
  });
  await toggleCheckbox('Duplicates');
  await removeRow('b.txt');

  expect(
    screen.getByText('1 set of duplicates. The extra copies take 5 bytes.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('2 of 3 shown')).toBeOnTheScreen();
});

test('the unreadable filter ends when a rescan has read every file', async () => {
  const fakes = createPlatformFakes(THREE_FILES);
  fakes.disk.failPath(getSourcePath('b.txt'));
  await renderStoredList(fakes);
  await pressButton('Show');
  fakes.disk.restorePath(getSourcePath('b.txt'));
  await pressButton('Rescan');

  expect(
    screen.getByText('3 of 3 shown', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('Select all adds to the rows selected under another search', async () => {
  await renderList();
  await pressButton('Delete');
  for (const searchText of ['a.txt', 'b.txt']) {
    await enterText('Search', searchText);
    await pressButton('Select all');
  }
  await enterText('Search', '');
  await pressButton('Remove 2 rows');

  expect(getRowNames()).toEqual(['c.txt']);
});

test('invalid text in a hidden column leaves the column hidden', async () => {
  const fakes = await renderList();
  await openRow('a.txt');
  await enterText('Pages', '4');
  await enterText('Pages', '4x');
  await pressButton('Revert Pages');
  await pressButton('Back');

  expect((await exportCsvRecords(fakes))[0]).not.toHaveProperty('Pages');
});

test('computing hashes reports a file that it adds on the way', async () => {
  const { disk } = await renderList();
  disk.writeFile(getSourcePath('d.txt'), 'new');
  await pressButton('Columns');
  await toggleSwitch('Include hashes');
  await pressButton('Compute now');

  expect(getHeading('List updated')).toBeOnTheScreen();
});
