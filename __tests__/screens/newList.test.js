import { screen } from '@testing-library/react-native';
import { createError, ErrorCode } from '../../src/runtime/errors';
import { JPEG_BYTES, pickFiles } from '../../test/appFixtures';
import { createDirectorySource } from '../../test/fakes/fakeServices';
import {
  exportCsvRecords,
  LIST_NAME,
  renderBlockedScan,
  renderList,
  renderNewList,
  storeList,
  THREE_FILES,
} from '../../test/screens/flows';
import { createPlatformFakes, renderApp } from '../../test/screens/renderApp';
import {
  dropFiles,
  enterText,
  getButton,
  getField,
  getHeading,
  getRadio,
  getRowNames,
  getToast,
  isSwitchOn,
  pressButton,
  returnToForeground,
  selectRadio,
} from '../../test/screens/steps';

const PHOTO_FILES = { 'a.jpg': JPEG_BYTES, 'b.jpg': JPEG_BYTES };

async function renderWithPhotoStatus(photoStatus) {
  const fakes = createPlatformFakes(PHOTO_FILES);
  fakes.device.photoStatus = photoStatus;
  fakes.device.pickedSource = pickFiles(['a.jpg'], { type: 'photos' });
  return renderApp(fakes);
}

describe('options', () => {
  test('the defaults are the source name, all kinds, and no subfolders or hashes', async () => {
    await renderNewList(THREE_FILES);

    expect(getField('Name')).toHaveDisplayValue('Source');
    expect(isSwitchOn('Include subfolders')).toBe(false);
    expect(isSwitchOn('Include hashes')).toBe(false);
    expect(screen.getAllByRole('radio', { checked: true })).toEqual([
      screen.getAllByRole('radio', { name: 'All' })[0],
      getRadio('Basic'),
    ]);
  });

  test.each([
    ['', 'Enter a name for the list.'],
    ['x'.repeat(81), 'Use 80 characters or fewer.'],
  ])('the name %j is refused', async (name, expectedMessage) => {
    await renderNewList(THREE_FILES);
    await enterText('Name', name);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getButton('Scan')).toBeDisabled();
  });

  test('a name of 80 characters becomes the title', async () => {
    await renderNewList(THREE_FILES);
    await enterText('Name', 'x'.repeat(80));
    await pressButton('Scan');

    expect(getHeading('x'.repeat(80))).toBeOnTheScreen();
  });

  test('leaving the Checksums preset turns hashes off again', async () => {
    await renderNewList(THREE_FILES);
    await selectRadio('Checksums');
    await selectRadio('Basic');

    expect(isSwitchOn('Include hashes')).toBe(false);
  });

  test('the Checksums preset turns hashes on', async () => {
    await renderNewList(THREE_FILES);
    await selectRadio('Checksums');

    expect(isSwitchOn('Include hashes')).toBe(true);
  });
});

describe('the source', () => {
  test('a dismissed picker stays on Home', async () => {
    const { device } = await renderApp();
    device.pickedSource = null;
    await pressButton('Pick folder');

    expect(getHeading('No lists yet')).toBeOnTheScreen();
  });

  test('a failed picker shows the reason', async () => {
    const { services } = await renderApp();
    services.sourcePicker.pickFiles = () =>
      Promise.reject(createError(ErrorCode.LIMIT_EXCEEDED, 'too many files'));
    await pressButton('Pick files');

    expect(getToast()).toHaveTextContent(/Pick fewer files/);
  });

  test('Change scans the new folder and releases the first', async () => {
    const { device, disk } = await renderNewList(THREE_FILES);
    const firstUri = device.pickedSource.uri;
    disk.writeFile('Other/z.txt', 'z');
    device.pickedSource = createDirectorySource('Other');
    await pressButton('Change');
    await pressButton('Scan');

    expect(getRowNames()).toEqual(['z.txt']);
    expect(device.releasedUris).toEqual([firstUri]);
  });

  test('leaving without a scan releases the grant', async () => {
    const { device } = await renderNewList(THREE_FILES);
    await pressButton('Back');

    expect(device.releasedUris).toEqual([device.pickedSource.uri]);
  });

  test('picked files with the same name have separate rows and edits', async () => {
    const fakes = createPlatformFakes({ 'One/a.txt': 'a', 'Two/a.txt': 'bb' });
    fakes.device.pickedSource = pickFiles(['One/a.txt', 'Two/a.txt']);
    await renderApp(fakes);
    await pressButton('Pick files');
    await pressButton('Scan');
    await pressButton(/^a\.txt, 2 bytes/);
    await enterText('Title', 'Second');
    await pressButton('Back');

    expect(await exportCsvRecords(fakes)).toMatchObject([
      { Path: 'a.txt', Size: '1', Title: '' },
      { Path: 'a.txt', Size: '2', Title: 'Second' },
    ]);
  });
});

describe('dropped files', () => {
  const droppedSource = pickFiles(['a.txt', 'b.txt'], {
    isAccessTemporary: true,
  });

  test('open New list, which says that access is temporary', async () => {
    const fakes = await renderApp(createPlatformFakes(THREE_FILES));
    await dropFiles(fakes, droppedSource);

    expect(getField('Name')).toHaveDisplayValue('Dropped files');
    expect(
      screen.getByText(/Access to these files is temporary/),
    ).toBeOnTheScreen();
    await pressButton('Scan');
    expect(getRowNames()).toEqual(['a.txt', 'b.txt']);
  });

  test('do not interrupt a scan', async () => {
    const fakes = await renderBlockedScan();
    await dropFiles(fakes, droppedSource);

    expect(getToast()).toHaveTextContent(/drop the files again/);
    await fakes.unblock();
    expect(screen.getByText('20 of 20 shown')).toBeOnTheScreen();
  });

  test('open New list in Delete mode', async () => {
    const fakes = await renderList();
    await pressButton('Delete');
    await dropFiles(fakes, droppedSource);

    expect(getHeading('New list')).toBeOnTheScreen();
  });

  test('open New list while a sheet is open', async () => {
    const fakes = createPlatformFakes(THREE_FILES);
    await storeList(fakes);
    await renderApp(fakes);
    await pressButton(`More for ${LIST_NAME}`);
    await dropFiles(fakes, droppedSource);

    expect(getHeading('New list')).toBeOnTheScreen();
  });
});

describe('photo access', () => {
  test('a refusal never opens the picker', async () => {
    const { services } = await renderWithPhotoStatus('refused');
    const pickPhotos = jest.spyOn(services.sourcePicker, 'pickPhotos');
    await pressButton('Pick photos');
    await pressButton('Not now');

    expect(pickPhotos).not.toHaveBeenCalled();
  });

  test('Pick photos follows the status on return from the settings', async () => {
    const { device } = await renderWithPhotoStatus('refused');
    expect(screen.getByHintText('Photo access is off')).toBe(
      getButton('Pick photos'),
    );

    device.photoStatus = 'granted';
    await returnToForeground();

    expect(screen.queryByHintText('Photo access is off')).toBeNull();
  });

  test('limited access is stated on Home, with Manage', async () => {
    const { services } = await renderWithPhotoStatus('limited');
    const editSelection = jest.spyOn(
      services.photoPermission,
      'editLimitedSelection',
    );

    expect(
      screen.getByText(/only the photos you have allowed/),
    ).toBeOnTheScreen();
    await pressButton('Manage');
    expect(editSelection).toHaveBeenCalledTimes(1);
  });

  test('limited access lists the allowed photos and counts the others', async () => {
    const { device } = await renderWithPhotoStatus('limited');
    device.pickedSource.omittedCount = 2;
    await pressButton('Pick photos');

    expect(screen.getByText(/^2 photos were left out/)).toBeOnTheScreen();
    await pressButton('Scan');
    expect(getRowNames()).toEqual(['a.jpg']);
  });

  test('a pick with no allowed photo cannot be scanned', async () => {
    const { device } = await renderWithPhotoStatus('limited');
    device.pickedSource = { type: 'photos', files: [], omittedCount: 1 };
    await pressButton('Pick photos');

    expect(getButton('Scan')).toBeDisabled();
  });

  test.each([
    ['granted', 'New list'],
    ['refused', 'Photo access is off'],
  ])(
    'a first request that is %s leads to "%s"',
    async (result, expectedHeading) => {
      const { device, services } = await renderWithPhotoStatus('undetermined');
      services.photoPermission.isRequiredForMediaFiles = false;
      device.photoRequestResult = result;
      await pressButton('Pick photos');

      expect(getHeading(expectedHeading)).toBeOnTheScreen();
    },
  );
});
