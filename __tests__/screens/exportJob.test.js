import { screen } from '@testing-library/react-native';
import { createError, ErrorCode } from '../../src/runtime/errors';
import { readCsvRecords } from '../../test/readExport';
import { renderList, saveExport } from '../../test/screens/flows';
import {
  blockCalls,
  getAnnouncements,
  getHeading,
  getToast,
  pressButton,
  pressButtonTwice,
  queryHeading,
  selectRadio,
} from '../../test/screens/steps';

async function renderCsvExport() {
  const fakes = await renderList();
  await pressButton('Export');
  await selectRadio('CSV');
  return fakes;
}

async function renderBlockedExport() {
  const fakes = await renderCsvExport();
  const unblock = blockCalls(fakes.services.fileSystem, 'createOutputFile');
  await pressButton('Export 3 rows');
  return { ...fakes, unblock };
}

describe('writing', () => {
  test('shows and announces progress, and keeps the screen awake meanwhile', async () => {
    const { device, unblock } = await renderBlockedExport();
    expect(
      screen.getByRole('progressbar', { name: 'Writing rows…' }),
    ).toBeOnTheScreen();
    expect(getAnnouncements()).toContain('Writing rows…');
    expect(device.isKeptAwake).toBe(true);

    await unblock();

    expect(device.isKeptAwake).toBe(false);
  });

  test('Cancel leaves no file', async () => {
    const { device, disk, unblock } = await renderBlockedExport();
    await pressButton('Cancel');
    await unblock();

    expect(getToast()).toHaveTextContent('Nothing was saved.');
    expect([...device.savedFiles, ...disk.getOutputPaths()]).toEqual([]);
  });

  test('Back asks first, and the question closes when the export ends', async () => {
    const { unblock } = await renderBlockedExport();
    await pressButton('Back');
    expect(getHeading('Stop exporting?')).toBeOnTheScreen();

    await unblock();

    expect(queryHeading('Stop exporting?')).toBeNull();
    expect(getToast()).toHaveTextContent('Saved Holiday.csv');
  });

  test('a dismissed save dialog leaves no file', async () => {
    const fakes = await renderCsvExport();
    fakes.device.isSaveDismissed = true;
    await saveExport(fakes);

    expect(getToast()).toHaveTextContent('Nothing was saved.');
    expect(fakes.disk.getOutputPaths()).toEqual([]);
  });

  test('a double tap writes one file', async () => {
    const { device, services } = await renderCsvExport();
    const unblock = blockCalls(services.exportDestination, 'saveFile');
    await pressButtonTwice('Export 3 rows');
    await unblock();

    expect(device.savedFiles).toHaveLength(1);
  });
});

describe('the result', () => {
  const FAILURE_PATTERN = /^The export failed\. This device is out of space/;

  async function renderFailedExport() {
    const fakes = await renderCsvExport();
    jest
      .spyOn(fakes.services.exportDestination, 'saveFile')
      .mockRejectedValueOnce(createError(ErrorCode.DISK_FULL, 'no space'));
    await saveExport(fakes);
    return fakes;
  }

  test('a failure is shown, and Try again saves the file', async () => {
    const { device } = await renderFailedExport();
    expect(screen.getByRole('alert')).toHaveTextContent(FAILURE_PATTERN);

    await pressButton('Try again');

    expect(readCsvRecords(device.savedFiles[0].bytes)).toHaveLength(3);
  });

  test('a failure is announced', async () => {
    await renderFailedExport();

    expect(getAnnouncements()).toContainEqual(
      expect.stringMatching(FAILURE_PATTERN),
    );
  });

  test.each([
    ['Open', 'openedFiles'],
    ['Share', 'sharedFiles'],
  ])('%s hands over the saved bytes', async (buttonName, deviceField) => {
    const fakes = await renderCsvExport();
    const { bytes } = await saveExport(fakes);
    await pressButton(buttonName);

    const files = fakes.device[deviceField];
    expect(files.map(({ uri }) => fakes.disk.readFile(uri))).toEqual([bytes]);
  });

  test('with no viewer, Open offers Share', async () => {
    const fakes = await renderCsvExport();
    fakes.services.exportDestination.openFile = () =>
      Promise.reject(
        createError(ErrorCode.NO_VIEWER, 'no viewer for text/csv'),
      );
    await saveExport(fakes);
    await pressButton('Open');

    expect(getToast()).toHaveTextContent(/^No app on this device can open/);
    await pressButton('Share');
    expect(fakes.device.sharedFiles).toHaveLength(1);
  });
});
