import { screen } from '@testing-library/react-native';
import { collectLicenses } from '../../dev/licenses/collectLicenses';
import licenses from '../../src/screens/settings/licenses.json';
import { getSourcePath } from '../../test/appFixtures';
import { FAKE_REGION } from '../../test/fakes/fakeServices';
import { readCsvRecords } from '../../test/readExport';
import {
  editCell,
  exportList,
  LIST_NAME,
  removeRow,
  renderList,
  renderNewList,
  runListAction,
  storeList,
  THREE_FILES,
} from '../../test/screens/flows';
import {
  createPlatformFakes,
  renderApp,
  restartApp,
} from '../../test/screens/renderApp';
import {
  enterText,
  getButton,
  getHeading,
  getRadio,
  getRow,
  getRowNames,
  getToast,
  openRow,
  pressButton,
  runEvent,
  selectRadio,
} from '../../test/screens/steps';

async function renderHome(fakes = createPlatformFakes(THREE_FILES)) {
  const id = await storeList(fakes);
  await renderApp(fakes);
  return { ...fakes, id };
}

async function runCardAction(name) {
  await pressButton(`More for ${LIST_NAME}`);
  await pressButton(name);
}

describe('saved lists', () => {
  test('a card gives the name, source, row count and time', async () => {
    await renderHome();

    expect(getButton('Holiday, Source, 3 rows · Just now')).toBeOnTheScreen();
  });

  test('rows, edits and removals survive a restart', async () => {
    const fakes = await renderNewList(THREE_FILES);
    await pressButton('Scan');
    await editCell('a.txt', 'Name', 'first.txt');
    await removeRow('b.txt');

    await restartApp(fakes);
    await openRow('Source');

    expect(getRowNames()).toEqual(['first.txt', 'c.txt']);
  });

  test('Rename changes the card', async () => {
    await renderHome();
    await runCardAction('Rename');
    await enterText('Name', '  Lisbon ');
    await pressButton('Save');

    expect(getRow('Lisbon')).toBeOnTheScreen();
  });

  test('Rename refuses an empty name', async () => {
    await renderHome();
    await runCardAction('Rename');
    await enterText('Name', ' ');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a name for the list.',
    );
    expect(getButton('Save')).toBeDisabled();
  });

  test('a confirmed deletion frees the store and the grant, and keeps the files', async () => {
    const { device, disk, id } = await renderHome();
    await runCardAction('Delete list');
    await pressButton('Delete list');

    expect(getHeading('No lists yet')).toBeOnTheScreen();
    expect(device.valuesByStoreId.has(`catalogue-${id}`)).toBe(false);
    expect(device.releasedUris).toEqual([device.pickedSource.uri]);
    expect(disk.hasPath(getSourcePath('a.txt'))).toBe(true);
  });

  test('a cancelled deletion keeps the list', async () => {
    await renderHome();
    await runCardAction('Delete list');
    await pressButton('Cancel');

    expect(getRow(LIST_NAME)).toBeOnTheScreen();
  });

  test('the delete accessibility action replaces the swipe', async () => {
    await renderHome();

    const { onAccessibilityAction } = getRow(LIST_NAME).props;
    await runEvent(() => {
      onAccessibilityAction({ nativeEvent: { actionName: 'delete' } });
    });

    expect(getHeading('Delete “Holiday”?')).toBeOnTheScreen();
  });

  test('deleting the open list returns to Home', async () => {
    await renderList();
    await runListAction('Delete list');
    await pressButton('Delete list');

    expect(getHeading('No lists yet')).toBeOnTheScreen();
    expect(getToast()).toHaveTextContent('List deleted');
  });
});

describe('a damaged list', () => {
  async function openDamagedList() {
    const fakes = createPlatformFakes(THREE_FILES);
    const id = await storeList(fakes, { name: 'Damaged' });
    const storedValues = fakes.device.valuesByStoreId.get(`catalogue-${id}`);
    storedValues.set(`entries:${id}`, '[{"truncated');
    await renderHome(fakes);
    await openRow('Damaged');
    return storedValues.get(`entries:${id}`);
  }

  test('is reported and not overwritten', async () => {
    const storedEntries = await openDamagedList();

    expect(getHeading('This list cannot be opened')).toBeOnTheScreen();
    expect(screen.getByText(/The saved data is damaged/)).toBeOnTheScreen();
    expect(storedEntries).toBe('[{"truncated');
  });

  test('does not stop another list from opening', async () => {
    await openDamagedList();
    await pressButton('Back to your lists');
    await openRow(LIST_NAME);

    expect(getRowNames()).toEqual(['a.txt', 'b.txt', 'c.txt']);
  });
});

describe('a screen that fails to render', () => {
  test('is replaced by a message with a way back to the lists', async () => {
    const fakes = await renderList();
    const error = new Error('DatePicker failed to render');
    fakes.services.systemUi.DatePicker = () => {
      throw error;
    };
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await pressButton('Modified');
    const loggedValues = logError.mock.calls.flat();
    logError.mockRestore();

    expect(loggedValues).toContain(error);
    expect(getHeading('Something went wrong')).toBeOnTheScreen();
    await pressButton('Back to your lists');
    await openRow(LIST_NAME);
    expect(getRowNames()).toHaveLength(3);
  });
});

describe('Settings', () => {
  async function changeSetting(optionName) {
    const fakes = await renderHome(
      createPlatformFakes({ 'a.txt': 'a'.repeat(2500) }),
    );
    await pressButton('Settings');
    await selectRadio(optionName);
    await restartApp(fakes);
    await openRow(LIST_NAME);
    return fakes;
  }

  test('the date format applies to the table', async () => {
    await changeSetting('31.12.2026');

    expect(getRow('a.txt')).toHaveAccessibleName(/, 1[23]\.09\.2026/);
  });

  test('the size unit applies to the table', async () => {
    await changeSetting('Bytes');

    expect(getRow('a.txt')).toHaveAccessibleName(/2,500 bytes/);
  });

  test('the delimiter applies to the CSV export', async () => {
    const fakes = await changeSetting('Semicolon');

    const { bytes } = await exportList(fakes, 'CSV');

    expect(readCsvRecords(bytes, ';')).toMatchObject([
      { Name: 'a.txt', Size: '2500' },
    ]);
  });

  test('a region with a decimal comma defaults to the semicolon', async () => {
    const fakes = createPlatformFakes();
    fakes.services.region = {
      ...FAKE_REGION,
      decimalSeparator: ',',
      groupingSeparator: '.',
    };
    await renderApp(fakes);
    await pressButton('Settings');

    expect(getRadio('Semicolon')).toBeChecked();
  });

  test('About gives the privacy note, the version and the licences', async () => {
    const { services } = await renderApp();
    await pressButton('Settings');

    expect(screen.getByText('Nothing leaves this device')).toBeOnTheScreen();
    expect(screen.getByText(services.appVersion)).toBeOnTheScreen();
    await pressButton(/Open-source licences/);
    expect(screen.getByText('exceljs')).toBeOnTheScreen();
  });

  test('licenses.json matches the installed dependencies', () => {
    expect(licenses).toEqual(collectLicenses());
  });
});
