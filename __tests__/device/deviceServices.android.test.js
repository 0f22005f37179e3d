import { render, waitFor } from '@testing-library/react-native';
import { NativeModules, Platform, processColor } from 'react-native';
import { ErrorCode } from '../../src/runtime/errors';
import { expectErrorCode } from '../../test/contracts/expectErrorCode';
import { device } from '../../test/nativeModules/device';
import {
  createDeviceSubject,
  restartApp,
} from '../../test/nativeModules/deviceSubject';

let subject;

beforeEach(async () => {
  subject = await createDeviceSubject({ 'a.txt': 'abc' });
});

describe.each([
  { apiLevel: 29, lastingCount: 95 },
  { apiLevel: 30, lastingCount: 383 },
])(
  'a pick of 700 files on API level $apiLevel',
  ({ apiLevel, lastingCount }) => {
    let files;

    beforeEach(async () => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
      files = await subject.pickFiles(
        Array.from({ length: 700 }, (_, index) => `${index}.txt`),
      );
    });

    test('returns every file, with temporary access past the grant limit', () => {
      expect(files).toHaveLength(700);
      expect(files.filter(file => !file.isAccessTemporary)).toHaveLength(
        lastingCount,
      );
    });

    test("keeps another list's grant", async () => {
      const stats = await restartApp().fileSystem.listDirectory(
        subject.directoryUri,
      );
      expect(stats).toHaveLength(1);
    });
  },
);

test("a stat has the provider's MIME type and no creation time", async () => {
  const [stat] = await subject.fileSystem.listDirectory(subject.directoryUri);
  expect(stat).toMatchObject({ mimeType: 'text/plain', createdAt: null });
});

test('a deleted picked file is reported as gone', async () => {
  const [{ uri }] = await subject.pickFiles(['a.txt']);
  subject.removePath('a.txt');
  await expectErrorCode(
    subject.sourcePicker.restoreAccess(uri),
    ErrorCode.NOT_FOUND,
  );
});

test('pickPhotos opens the document picker limited to images', async () => {
  const pick = jest.spyOn(NativeModules.RNDocumentPicker, 'pick');
  subject.selectFiles(['a.txt']);
  expect((await subject.sourcePicker.pickPhotos()).type).toBe('photos');
  expect(pick).toHaveBeenCalledWith(
    expect.objectContaining({ mode: 'open', type: ['image/*'] }),
  );
});

describe('photoPermission', () => {
  test('is granted where the permission does not exist', async () => {
    device.permissionResult = 'unavailable';
    expect(await subject.photoPermission.getStatus()).toBe('granted');
  });

  test('counts a first refusal, which Android reports as denied', async () => {
    device.permissionResponse = 'denied';
    expect(await subject.photoPermission.requestAccess()).toBe('refused');
  });

  test('keeps a refusal after a restart', async () => {
    subject.setUserResponse('refused');
    await subject.photoPermission.requestAccess();
    expect(await restartApp().photoPermission.getStatus()).toBe('refused');
  });

  test('is undetermined again after the system resets a grant', async () => {
    subject.setUserResponse('refused');
    await subject.photoPermission.requestAccess();
    device.permissionResult = 'granted';
    await subject.photoPermission.getStatus();
    device.permissionResult = 'denied';
    expect(await subject.photoPermission.getStatus()).toBe('undetermined');
  });
});

test('a dark navigation bar gets light icons', () => {
  subject.systemUi.setNavigationBarColor('#0D1624', true);
  expect(NativeModules.SystemNavigationBar.setBarColor).toHaveBeenCalledWith(
    processColor('#0D1624'),
    false,
    'light',
    'navigation',
  );
});

test('DatePicker confirms the date chosen in the dialog', async () => {
  // The wrapper library passes a prop that its companion has deprecated.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { DatePicker } = subject.systemUi;
  const chosenDate = new Date(2026, 4, 17);
  const onConfirm = jest.fn();
  NativeModules.RNCDatePicker.open.mockResolvedValue({
    action: 'dateSetAction',
    timestamp: chosenDate.getTime(),
  });
  await render(<DatePicker isVisible date={null} onConfirm={onConfirm} />);
  await waitFor(() => expect(onConfirm).toHaveBeenCalledWith(chosenDate));
});
