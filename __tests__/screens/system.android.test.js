import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { pickFiles } from '../../test/appFixtures';
import { buildJpeg } from '../../test/fixtures/image/containers';
import { buildTiff, createGpsFields } from '../../test/fixtures/image/tiff';
import {
  exportCsvRecords,
  LIST_NAME,
  renderBlockedScan,
  renderList,
  renderNewList,
  THREE_FILES,
} from '../../test/screens/flows';
import { createPlatformFakes, renderApp } from '../../test/screens/renderApp';
import {
  enterText,
  getHeading,
  getRowNames,
  openRow,
  pressButton,
  pressHardwareBack,
  selectRadio,
  toggleRow,
  toggleSwitch,
} from '../../test/screens/steps';

describe('the back button', () => {
  test('closes a sheet before it leaves the screen', async () => {
    await renderList();
    await pressButton('More');

    await pressHardwareBack();
    expect(getRowNames()).toHaveLength(3);

    await pressHardwareBack();
    expect(getHeading('Your lists')).toBeOnTheScreen();
  });

  test('closes a sheet, then Delete mode, and removes nothing', async () => {
    await renderList();
    await pressButton('Delete');
    await toggleRow('a.txt');
    await pressButton('Kind');

    await pressHardwareBack();
    expect(getHeading('1 selected')).toBeOnTheScreen();

    await pressHardwareBack();
    expect(getHeading(LIST_NAME)).toBeOnTheScreen();
    expect(getRowNames()).toHaveLength(3);
  });

  test('leaves the app from Home', async () => {
    const exitApp = jest
      .spyOn(BackHandler, 'exitApp')
      .mockImplementation(() => {});
    await renderApp();
    await pressHardwareBack();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test('returns from a new list to Home, not to its scan', async () => {
    await renderNewList(THREE_FILES);
    await pressButton('Scan');
    await pressHardwareBack();

    expect(getHeading('Your lists')).toBeOnTheScreen();
  });

  test('asks during a scan, and Stop gives a partial list', async () => {
    const { unblock } = await renderBlockedScan();
    await pressHardwareBack();
    await pressButton('Stop');
    await unblock();

    expect(
      screen.getByText('Partial list: the scan was cancelled.'),
    ).toBeOnTheScreen();
  });

  test('pressed twice during a scan, lets it finish', async () => {
    const { unblock } = await renderBlockedScan();
    await pressHardwareBack();
    await pressHardwareBack();
    await unblock();

    expect(screen.getByText('20 of 20 shown')).toBeOnTheScreen();
    expect(screen.queryByText(/^Partial list/)).toBeNull();
  });

  test('its question closes when the scan finishes', async () => {
    const { unblock } = await renderBlockedScan();
    await pressHardwareBack();
    expect(getHeading('Stop scanning?')).toBeOnTheScreen();

    await unblock();

    expect(screen.getByText('20 of 20 shown')).toBeOnTheScreen();
  });

  test('asks before it discards invalid text', async () => {
    await renderList();
    await openRow('a.txt');
    await enterText('Pages', 'many');
    await pressHardwareBack();

    expect(getHeading('Discard what you typed?')).toBeOnTheScreen();
  });
});

describe('the location question', () => {
  const QUESTION = 'Allow access to photo locations?';
  const exif = buildTiff(createGpsFields('N', [48, 30, 0], 'E', [2, 15, 0]));
  const PHOTO_FILES = { 'a.jpg': buildJpeg({ exif }) };

  async function scanBeforeRequest(contentByRelativePath) {
    const fakes = await renderNewList(contentByRelativePath);
    fakes.device.photoStatus = 'undetermined';
    await selectRadio('Photo + EXIF');
    await toggleSwitch('Include hashes');
    await pressButton('Scan');
    return fakes;
  }

  test('is not asked for a folder without photos or videos', async () => {
    const { device } = await scanBeforeRequest(THREE_FILES);

    expect(getRowNames()).toHaveLength(3);
    expect(device.photoStatus).toBe('undetermined');
  });

  test('precedes the system prompt, and consent gives GPS values', async () => {
    const fakes = await scanBeforeRequest(PHOTO_FILES);
    expect(getHeading(QUESTION)).toBeOnTheScreen();
    expect(fakes.device.photoStatus).toBe('undetermined');

    await pressButton('Continue');

    expect(await exportCsvRecords(fakes)).toMatchObject([{ Latitude: '48.5' }]);
  });

  test('Not now leaves GPS and hashes blank, and says so', async () => {
    const fakes = await scanBeforeRequest(PHOTO_FILES);
    await pressButton('Not now');

    expect(
      screen.getByText(/^GPS and hashes of photos and videos are blank/),
    ).toBeOnTheScreen();
    expect(await exportCsvRecords(fakes)).toMatchObject([
      { Latitude: '', MD5: '' },
    ]);
  });

  test('a rescan fills the blanks once access is allowed in the settings', async () => {
    const fakes = await scanBeforeRequest(PHOTO_FILES);
    await pressButton('Not now');
    await pressButton('Settings');
    expect(fakes.device.openSettingsCount).toBe(1);

    fakes.device.photoStatus = 'granted';
    await pressButton('Rescan');

    expect(await exportCsvRecords(fakes)).toMatchObject([{ Latitude: '48.5' }]);
  });

  test('precedes the first Pick photos', async () => {
    const { device } = await renderApp(createPlatformFakes(PHOTO_FILES));
    device.photoStatus = 'undetermined';
    device.pickedSource = pickFiles(['a.jpg'], { type: 'photos' });
    await pressButton('Pick photos');
    expect(getHeading(QUESTION)).toBeOnTheScreen();

    await pressButton('Continue');

    expect(getHeading('New list')).toBeOnTheScreen();
  });
});
