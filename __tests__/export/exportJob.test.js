import { createHash } from 'node:crypto';
import { createError, ErrorCode } from '../../src/runtime/errors';
import { createNumberedEntries, runExport } from '../../test/exportFixtures';
import { createFakeServices } from '../../test/fakes/fakeServices';

// Large enough for several chunks in every format.
const ENTRIES = createNumberedEntries(8000).map(entry => ({
  ...entry,
  sha256: createHash('sha256').update(entry.name).digest('hex'),
}));
const DISK_FULL_ERROR = createError(ErrorCode.DISK_FULL, 'injected diskFull');

/** Returns fakes that call `onCall(operationName)` before each operation of an export. */
function createObservedFakes(onCall) {
  const fakes = createFakeServices();
  const { fileSystem, exportDestination } = fakes.services;

  function observe(target, operationName, onResult = () => {}) {
    const operation = target[operationName];
    target[operationName] = async argument => {
      onCall(operationName);
      const result = await operation(argument);
      onResult(result);
      return result;
    };
  }

  observe(fileSystem, 'createOutputFile', file => {
    observe(file, 'appendBytes');
    observe(file, 'close');
  });
  observe(exportDestination, 'saveFile');
  return fakes;
}

function expectNothingLeft({ job, disk, device }) {
  expect(job.outputFile).toBeNull();
  expect(disk.getOutputPaths()).toEqual([]);
  expect(device.savedFiles).toEqual([]);
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['csv', 'text/csv'],
  ['xlsx', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
  ['sha256', 'application/octet-stream'],
])('%s', (format, mimeType) => {
  const exportEntries = request =>
    runExport({
      format,
      entries: ENTRIES,
      columnKeys: ['name', 'sha256'],
      ...request,
    });

  async function recordCalls() {
    const calls = [];
    await exportEntries({
      fakes: createObservedFakes(name => calls.push(name)),
    });
    return calls;
  }

  test('describes the saved file and keeps its cache copy', async () => {
    const { job, disk, bytes } = await exportEntries();
    const fileName = `Holiday.${format}`;
    expect(job).toEqual({
      state: 'done',
      outputFile: { uri: expect.any(String), fileName, mimeType },
      savedFileName: fileName,
      rowCount: ENTRIES.length,
      failedThumbnailCount: 0,
      errorCode: null,
      error: null,
    });
    expect(disk.readFile(job.outputFile.uri)).toBe(bytes);
  });

  test('appends in chunks and closes the file before the save dialog', async () => {
    expect((await recordCalls()).join(' ')).toMatch(
      /^createOutputFile (appendBytes ){3,6}close saveFile$/,
    );
  });

  test('fails and leaves nothing when any one call fails', async () => {
    for (const failingIndex of (await recordCalls()).keys()) {
      let callIndex = 0;
      const fakes = createObservedFakes(() => {
        if (callIndex++ === failingIndex) {
          throw DISK_FULL_ERROR;
        }
      });
      const result = await exportEntries({ fakes });
      expect(result.job).toMatchObject({
        state: 'failed',
        errorCode: ErrorCode.DISK_FULL,
        error: DISK_FULL_ERROR,
      });
      expectNothingLeft(result);
    }
  });

  test('is cancelled and leaves nothing when aborted at any call before the save dialog', async () => {
    const calls = (await recordCalls()).filter(name => name !== 'saveFile');
    for (const abortIndex of calls.keys()) {
      const controller = new AbortController();
      let callIndex = 0;
      const fakes = createObservedFakes(() => {
        if (callIndex++ === abortIndex) {
          controller.abort();
        }
      });
      const result = await exportEntries({ fakes, signal: controller.signal });
      expect(result.job).toMatchObject({ state: 'cancelled', error: null });
      expectNothingLeft(result);
    }
  });

  test('is cancelled and leaves nothing when the save dialog is dismissed', async () => {
    const fakes = createFakeServices();
    fakes.device.isSaveDismissed = true;
    const result = await exportEntries({ fakes });
    expect(result.job.state).toBe('cancelled');
    expectNothingLeft(result);
  });

  describe('on a clock that advances 1 ms per reading', () => {
    beforeEach(() => {
      let time = Date.now();
      jest.spyOn(Date, 'now').mockImplementation(() => time++);
    });

    test('lets a timer cancel it while rows are being written', async () => {
      const controller = new AbortController();
      const completedCounts = [];
      const { job } = await exportEntries({
        signal: controller.signal,
        onProgress({ completedCount }) {
          completedCounts.push(completedCount);
          if (completedCount > 0) {
            setTimeout(() => controller.abort(), 0);
          }
        },
      });
      expect(job.state).toBe('cancelled');
      expect(completedCounts.at(-1)).toBeLessThan(500);
    });

    test('reports throttled, ascending progress and then the save', async () => {
      const reports = [];
      await exportEntries({ onProgress: report => reports.push(report) });
      const totalCount = ENTRIES.length;
      const counts = reports.map(report => report.completedCount);
      expect(counts).toEqual([...counts].sort((a, b) => a - b));
      expect(counts.length).toBeGreaterThan(20);
      expect(counts.length).toBeLessThan(200);
      expect([reports[0], ...reports.slice(-2)]).toEqual([
        { phase: 'writing', completedCount: 0, totalCount },
        { phase: 'writing', completedCount: totalCount, totalCount },
        { phase: 'saving', completedCount: totalCount, totalCount },
      ]);
    });
  });
});

test('reports an error without a known code as ioFailed', async () => {
  const error = Object.assign(new Error('unexpected'), { code: 'EUNKNOWN' });
  const fakes = createObservedFakes(() => {
    throw error;
  });
  const { job } = await runExport({ format: 'csv', entries: [], fakes });
  expect(job).toMatchObject({ errorCode: ErrorCode.IO_FAILED, error });
});

test('reports the first error when the cleanup fails too', async () => {
  const fakes = createFakeServices();
  const { exportDestination, fileSystem } = fakes.services;
  exportDestination.saveFile = () => Promise.reject(DISK_FULL_ERROR);
  fileSystem.removeFile = () => Promise.reject(new Error('cleanup failed'));
  const { job } = await runExport({ format: 'csv', entries: [], fakes });
  expect(job.error).toBe(DISK_FULL_ERROR);
});

test('reports the name chosen in the save dialog', async () => {
  const fakes = createFakeServices();
  fakes.services.exportDestination.saveFile = async ({ uri }) => ({
    uri,
    fileName: 'Renamed.csv',
  });
  const { job } = await runExport({ format: 'csv', entries: [], fakes });
  expect(job.savedFileName).toBe('Renamed.csv');
});
