import { ErrorCode } from '../../src/runtime/errors';
import {
  ABC_MD5,
  createUnscannedApp,
  createNumberedFiles,
  interceptCall,
  interceptCalls,
  restartApp,
  SOURCE_PATH,
  startApp,
} from '../../test/appFixtures';
import { failStoreWrites } from '../../test/faultInjection';

const FILE_COUNT = 40;

afterEach(() => jest.restoreAllMocks());

const countEntries = (app, predicate) =>
  app.getContent().entries.filter(predicate).length;
const isRead = entry => entry.readStatus === 'read';
const isHashed = entry => entry.md5 === ABC_MD5;

async function scanUntilCancelled(operationName, options) {
  const app = createUnscannedApp(createNumberedFiles(FILE_COUNT), options);
  const controller = new AbortController();
  const spy = interceptCall(app.services.fileSystem, operationName, 20, () =>
    controller.abort(),
  );
  const result = await app.scan({ signal: controller.signal });
  spy.mockRestore();
  return { app, result };
}

describe('Cancel', () => {
  test('keeps the rows read so far and marks the list partial', async () => {
    const { app, result } = await scanUntilCancelled('readRange');
    expect(result).toMatchObject({
      status: 'partial',
      partialReason: 'cancelled',
    });
    expect(countEntries(await restartApp(app), isRead)).toBe(19);
  });

  test('leaves the remaining hashes not computed, without a warning', async () => {
    const { app, result } = await scanUntilCancelled('computeHashes', {
      includeHashes: true,
    });
    expect(countEntries(app, isHashed)).toBe(19);
    expect(result.warningCount).toBe(0);
  });

  test('does not wait for a read that never completes', async () => {
    const app = createUnscannedApp({ 'a.txt': 'abc' });
    const controller = new AbortController();
    app.services.fileSystem.readRange = () =>
      new Promise(() => controller.abort());
    const result = await app.scan({ signal: controller.signal });
    expect(result.partialReason).toBe('cancelled');
  });

  test('before the scan starts gives an empty partial list', async () => {
    const app = createUnscannedApp({ 'a.txt': 'abc' });
    await app.scan({ signal: AbortSignal.abort() });
    expect(app.getCatalogue()).toMatchObject({
      status: 'partial',
      rowCount: 0,
    });
  });
});

describe('Continue', () => {
  test.each(['readRange', 'computeHashes'])(
    'skips the %s calls that had completed',
    async operationName => {
      const { app } = await scanUntilCancelled(operationName, {
        includeHashes: true,
      });
      const operation = jest.spyOn(app.services.fileSystem, operationName);
      expect((await app.scan()).status).toBe('ready');
      expect(operation).toHaveBeenCalledTimes(FILE_COUNT - 19);
      expect(countEntries(app, isHashed)).toBe(FILE_COUNT);
    },
  );
});

test('losing the source stops as partial and marks no file unreadable', async () => {
  const app = createUnscannedApp(createNumberedFiles(FILE_COUNT));
  interceptCall(app.services.fileSystem, 'readRange', 20, () =>
    app.disk.failPath(SOURCE_PATH),
  );
  expect(await app.scan()).toMatchObject({
    status: 'partial',
    partialReason: 'sourceLost',
    warningCount: 0,
  });
  expect(countEntries(app, isRead)).toBe(19);
});

describe('when the app is closed during a scan', () => {
  async function closeAppAtRead(app, readNumber, onRead = () => {}) {
    let readCount = 0;
    await new Promise(resolve => {
      interceptCalls(app.services.fileSystem, 'readRange', async () => {
        onRead();
        if (++readCount >= readNumber) {
          setTimeout(resolve, 0);
          await new Promise(() => {});
        }
      });
      app.scan();
    });
    return restartApp(app);
  }

  test('it reopens as partial, with the checkpointed rows', async () => {
    const app = await closeAppAtRead(
      createUnscannedApp(createNumberedFiles(1200)),
      1100,
    );
    expect(app.getCatalogue()).toMatchObject({
      status: 'partial',
      partialReason: 'interrupted',
      rowCount: 1200,
    });
    expect(countEntries(app, isRead)).toBe(1000);
  });

  test('slow files are checkpointed by time', async () => {
    let currentTime = Date.now();
    jest.spyOn(Date, 'now').mockImplementation(() => currentTime);
    const app = await closeAppAtRead(
      createUnscannedApp(createNumberedFiles(FILE_COUNT)),
      30,
      () => (currentTime += 10000),
    );
    expect(countEntries(app, isRead)).toBeGreaterThan(20);
  });
});

test('a full disk rejects the scan and keeps the saved rows', async () => {
  const { fakes, id } = createUnscannedApp(createNumberedFiles(600));
  let isDiskFull = false;
  failStoreWrites(fakes.services, () => isDiskFull);
  const app = startApp(fakes, id);
  interceptCall(app.services.fileSystem, 'readRange', 550, () => {
    isDiskFull = true;
  });
  await expect(app.scan()).rejects.toMatchObject({ code: ErrorCode.DISK_FULL });
  expect(app.getCatalogue().status).toBe('partial');
  expect(countEntries(app, isRead)).toBe(500);
});
