import { screen } from '@testing-library/react-native';
import { ABC_MD5, ABC_SHA256 } from '../../test/appFixtures';
import { readCsvRows } from '../../test/readExport';
import {
  exportCsvRecords,
  exportList,
  renderList,
} from '../../test/screens/flows';
import {
  getField,
  getRadio,
  getSwitch,
  openRow,
  pressButton,
  selectRadio,
  toggleSwitch,
} from '../../test/screens/steps';

const BASIC_LABELS = [
  'Name',
  'Size',
  'Date modified',
  'Kind',
  'Path',
  'Date created',
];

async function renderColumns(options) {
  const fakes = await renderList({ 'a.txt': 'abc' }, options);
  await pressButton('Columns');
  return fakes;
}

/** Leaves Columns and resolves to the header of a CSV export. */
async function exportHeader(fakes) {
  await pressButton('Back');
  const [header] = readCsvRows((await exportList(fakes, 'CSV')).bytes);
  return header;
}

describe('layout', () => {
  test('a column shows a sample value', async () => {
    await renderColumns();

    expect(screen.getByText('3 bytes')).toBeOnTheScreen();
  });

  test('the All preset exports 55 columns', async () => {
    const fakes = await renderColumns();
    await selectRadio('All');

    expect(screen.getByText('55 of 55 shown')).toBeOnTheScreen();
    expect(new Set(await exportHeader(fakes)).size).toBe(55);
  });

  test('the Audio preset puts the tags first', async () => {
    const fakes = await renderColumns();
    await selectRadio('Audio');

    expect(getRadio('Audio')).toBeChecked();
    expect((await exportHeader(fakes)).slice(0, 4)).toEqual([
      'Name',
      'Title',
      'Authors/Artist',
      'Album',
    ]);
  });

  test('switches hide and show columns, and deselect the preset', async () => {
    const fakes = await renderColumns();
    await toggleSwitch('Name');
    await toggleSwitch('Comments');

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
    expect(await exportHeader(fakes)).toEqual([
      ...BASIC_LABELS.slice(1),
      'Comments',
    ]);
  });

  test('the last shown column cannot be hidden', async () => {
    await renderColumns();
    for (const label of BASIC_LABELS.slice(1)) {
      await toggleSwitch(label);
    }

    expect(getSwitch('Name')).toBeDisabled();
  });

  test.each([
    ['Move to the top', 0],
    ['Move up', 2],
    ['Move down', 4],
    ['Move to the bottom', 5],
  ])(
    '"%s" puts the fourth column at index %i',
    async (buttonName, expectedIndex) => {
      const fakes = await renderColumns();
      await pressButton('Move Kind');
      await pressButton(buttonName);

      expect((await exportHeader(fakes)).indexOf('Kind')).toBe(expectedIndex);
    },
  );

  test('Hide empty columns keeps those with a value', async () => {
    const fakes = await renderColumns({ preset: 'all' });
    await pressButton('Hide empty columns');

    expect(await exportHeader(fakes)).toEqual([
      'Name',
      'Date modified',
      'Kind',
      'Size',
      'Path',
    ]);
  });
});

describe('hashes', () => {
  test('turning them on offers to compute them at once', async () => {
    const fakes = await renderColumns();
    await toggleSwitch('Include hashes');
    await pressButton('Compute now');

    expect(await exportCsvRecords(fakes)).toMatchObject([
      { MD5: ABC_MD5, 'SHA-256': ABC_SHA256 },
    ]);
  });

  test('after Later, a notice still offers to compute them', async () => {
    const fakes = await renderColumns();
    await selectRadio('Checksums');
    await pressButton('Later');

    expect(
      screen.getByText('Hashes are not computed yet for 1 file.'),
    ).toBeOnTheScreen();
    await pressButton('Compute');
    expect(await exportCsvRecords(fakes)).toMatchObject([{ MD5: ABC_MD5 }]);
  });

  test('turning them off hides their columns and erases no hash', async () => {
    const fakes = await renderColumns({ includeHashes: true });
    await toggleSwitch('Include hashes');

    expect(await exportHeader(fakes)).toEqual(BASIC_LABELS);
    await openRow('a.txt');
    expect(getField(`MD5, read only, ${ABC_MD5}`)).toBeOnTheScreen();
  });
});
