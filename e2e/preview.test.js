import path from 'node:path';
import { ErrorCode } from '../src/runtime/errors';
import { describeExportDestinationContract } from '../test/contracts/exportDestinationContract';
import { describePhotoPermissionContract } from '../test/contracts/photoPermissionContract';
import { describeSourcePickerContract } from '../test/contracts/sourcePickerContract';
import { describeThumbnailGeneratorContract } from '../test/contracts/thumbnailGeneratorContract';
import {
  createRemoteService,
  dropFiles,
  getSheet,
  pickFromComputer,
  pickSampleFiles,
  pickSamplePhotos,
  restartApp,
} from './support';
import { createContractSubject } from './support/contractSubject';
import { setUpBrowser } from './support/jestBrowser';

const FONT_DIRECTORY = path.join(__dirname, '..', 'fonts');
const LICENCE_PATH = path.join(FONT_DIRECTORY, 'OFL.txt');
const DESKTOP = {
  viewport: { width: 1280, height: 900 },
  isMobile: false,
};

const openAppPage = setUpBrowser();

/** Opens the picker `operationName`, lets `answerSheet` operate it and returns the source. */
async function pickSource(page, operationName, answerSheet) {
  const [source] = await Promise.all([
    createRemoteService(page, 'sourcePicker')[operationName](),
    answerSheet(),
  ]);
  return source;
}

describe('browser services', () => {
  const createSubject = bytesByPath =>
    createContractSubject(openAppPage, bytesByPath);

  describeSourcePickerContract(createSubject);
  describePhotoPermissionContract(createSubject);
  describeThumbnailGeneratorContract(createSubject);
  describeExportDestinationContract(createSubject);

  test('a video has a poster', async () => {
    const page = await openAppPage();
    const { files } = await pickSource(page, 'pickFiles', () =>
      pickSampleFiles(page, ['Pictures/Lisbon/VID_2060.mp4']),
    );
    const generator = createRemoteService(page, 'thumbnailGenerator');
    const poster = await generator.createThumbnail({
      uri: files[0].uri,
      kind: 'video',
      maxSize: 128,
      groupId: 'group',
      name: 'poster',
    });
    expect(poster).toMatchObject({ width: 128, height: 72 });
  });

  test('limited access omits the photos that are not allowed', async () => {
    const page = await openAppPage({ conditions: { photoStatus: 'limited' } });
    const source = await pickSource(page, 'pickPhotos', () =>
      pickSamplePhotos(page, ['IMG_2041.jpg', 'DSCF0412.jpg']),
    );
    expect(source).toMatchObject({
      files: [{ name: 'IMG_2041.jpg' }],
      omittedCount: 1,
    });
  });

  test('a drop is one source with temporary access', async () => {
    const page = await openAppPage();
    await page.evaluate(() => {
      window.preview.services.dropSource.addDropListener(source => {
        window.droppedSource = source;
      });
    });
    await dropFiles(page, [LICENCE_PATH]);
    const handle = await page.waitForFunction(() => window.droppedSource);
    expect(await handle.jsonValue()).toMatchObject({
      type: 'files',
      files: [{ name: 'OFL.txt', isAccessTemporary: true }],
    });
  });
});

describe('a directory from the computer', () => {
  let page;
  let source;

  beforeEach(async () => {
    page = await openAppPage();
    source = await pickSource(page, 'pickDirectory', () =>
      pickFromComputer(page, FONT_DIRECTORY),
    );
  });

  test('can be listed', async () => {
    const fileSystem = createRemoteService(page, 'fileSystem');
    expect(await fileSystem.listDirectory(source.uri)).toContainEqual(
      expect.objectContaining({ name: 'OFL.txt', type: 'file' }),
    );
  });

  test('is inaccessible, not missing, after a restart', async () => {
    await restartApp(page);
    await expect(
      createRemoteService(page, 'sourcePicker').restoreAccess(source.uri),
    ).rejects.toMatchObject({ code: ErrorCode.ACCESS_DENIED });
  });
});

describe('after a restart', () => {
  const getStoredLength = page =>
    page.evaluate(
      () => window.preview.services.openStore('test').getString('key')?.length,
    );
  const storeValue = (page, valueLength) =>
    page.evaluate(
      length =>
        window.preview.services
          .openStore('test')
          .setString('key', 'x'.repeat(length)),
      valueLength,
    );

  test('the store keeps a value too large for localStorage', async () => {
    const page = await openAppPage();
    await storeValue(page, 44e6);
    await restartApp(page);
    expect(await getStoredLength(page)).toBe(44e6);
  });

  test('a deleted store stays deleted', async () => {
    const page = await openAppPage();
    await storeValue(page, 1);
    await page.evaluate(() =>
      window.preview.services.openStore('test').deleteStore(),
    );
    await restartApp(page);
    expect(await getStoredLength(page)).toBeUndefined();
  });

  test('a sample file is still readable', async () => {
    const page = await openAppPage();
    const { files } = await pickSource(page, 'pickFiles', () =>
      pickSampleFiles(page, ['Documents/Invoice_2023.pdf']),
    );
    await restartApp(page);
    const fileSystem = createRemoteService(page, 'fileSystem');
    const bytes = await fileSystem.readRange(files[0].uri, 0, 4);
    expect(String.fromCharCode(...bytes)).toBe('%PDF');
  });
});

describe('frame page', () => {
  async function openFramePage(options) {
    const page = await openAppPage(options);
    await page.goto(process.env.PREVIEW_URL);
    await page.frameLocator('iframe').getByText('No lists yet').waitFor();
    const [appFrame] = page.mainFrame().childFrames();
    return { page, appFrame };
  }

  const getWindowSize = frame =>
    frame.evaluate(() => [window.innerWidth, window.innerHeight]);

  test('shows the app at phone size', async () => {
    const { appFrame } = await openFramePage(DESKTOP);
    expect(await getWindowSize(appFrame)).toEqual([390, 844]);
  });

  test('passes clicks to the app when a short window scales the frame', async () => {
    const { appFrame } = await openFramePage({
      ...DESKTOP,
      viewport: { width: 1280, height: 720 },
    });
    await appFrame.getByRole('button', { name: 'Settings' }).click();
    expect(
      await appFrame
        .getByRole('heading', { name: 'Date format' })
        .textContent(),
    ).toBe('Date format');
  });

  test('resizes the app for another device', async () => {
    const { page, appFrame } = await openFramePage(DESKTOP);
    await page.getByRole('radio', { name: 'Tablet' }).check();
    expect(await getWindowSize(appFrame)).toEqual([820, 1180]);
  });

  test('gives the app the whole of a narrow window', async () => {
    const { appFrame } = await openFramePage({ device: 'smallPhone' });
    expect(await getWindowSize(appFrame)).toEqual([320, 568]);
  });

  test('a control changes what the picker offers', async () => {
    const { page, appFrame } = await openFramePage(DESKTOP);
    await page.getByRole('switch', { name: /50,001 files/ }).check();
    await appFrame.getByRole('button', { name: 'Pick folder' }).click();
    const archiveRow = getSheet(appFrame).getByRole('button', {
      name: 'Archive',
    });
    expect(await archiveRow.textContent()).toContain('50,001 items');
  });
});
