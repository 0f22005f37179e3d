import { screen } from '@testing-library/react-native';
import { renderList, runListAction } from '../../test/screens/flows';
import { getRowNames, pressButton } from '../../test/screens/steps';

const NESTED_FILES = { 'Sub/a.txt': 'abc', 'Sub/b.pdf': 'bb' };

test('a list of only subdirectories offers to include their files', async () => {
  await renderList(NESTED_FILES, { includeSubdirectories: false });
  await pressButton('Include them');
  await pressButton('Done');

  expect(getRowNames()).toEqual(['Sub', 'a.txt', 'b.pdf']);
});

test('More includes subdirectories after the first scan', async () => {
  await renderList(
    { ...NESTED_FILES, 'c.txt': 'c' },
    { includeSubdirectories: false },
  );
  await runListAction('Include subfolders');
  await pressButton('Done');

  expect(screen.getByText('4 of 4 shown')).toBeOnTheScreen();
});

test('More lifts the kind filter after the first scan', async () => {
  await renderList(NESTED_FILES, { kindFilter: 'pdf' });
  await runListAction('List all kinds');
  await pressButton('Done');

  expect(getRowNames()).toEqual(['Sub', 'a.txt', 'b.pdf']);
});
