import { ErrorCode, isCancellation, throwIfAborted } from '../runtime/errors';
import { throttleProgress } from '../runtime/throttle';
import { createOutputStream } from './outputStream';

const MIME_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  // With text/plain, Android's save dialog appends ".txt" to the file name.
  sha256: 'application/octet-stream',
};

const EMPTY_JOB = {
  outputFile: null,
  savedFileName: null,
  rowCount: 0,
  failedThumbnailCount: 0,
  errorCode: null,
  error: null,
};

/** Passes on the first and last report of each phase, and one per interval between them. */
function createProgressReporter(onProgress = () => {}) {
  const reportProgress = throttleProgress(onProgress);
  return (phase, completedCount, totalCount) => {
    const isBoundary = completedCount === 0 || completedCount === totalCount;
    reportProgress({ phase, completedCount, totalCount }, isBoundary);
  };
}

function createUnfinishedJob(error) {
  if (isCancellation(error)) {
    return { ...EMPTY_JOB, state: 'cancelled' };
  }
  const errorCode = Object.values(ErrorCode).includes(error.code)
    ? error.code
    : ErrorCode.IO_FAILED;
  return { ...EMPTY_JOB, state: 'failed', errorCode, error };
}

/** A cleanup failure must not replace the job's outcome; `clearOutputFiles` removes the file later. */
async function discardFile(fileSystem, file, isOpen) {
  if (isOpen) {
    await file.close().catch(() => {});
  }
  await fileSystem.removeFile(file.uri).catch(() => {});
}

/**
 * Writes a cache file through `writeContent(output, reportProgress)`, which
 * resolves to the job's counts, and hands the file to the save dialog.
 *
 * Never rejects. Resolves to `{ state, outputFile, savedFileName, rowCount,
 * failedThumbnailCount, errorCode, error }`, where `state` is 'done', 'cancelled'
 * or 'failed'. The cache file, `outputFile`, remains only when `state` is 'done'.
 */
export async function runExportJob(
  { services, fileName, format, signal, onProgress },
  writeContent,
) {
  const { fileSystem, exportDestination } = services;
  const reportProgress = createProgressReporter(onProgress);
  let file = null;
  let isOpen = true;
  let job = { ...EMPTY_JOB, state: 'cancelled' };

  try {
    throwIfAborted(signal);
    file = await fileSystem.createOutputFile(fileName);
    const output = createOutputStream({ file, signal, reportProgress });
    const counts = await writeContent(output, reportProgress);
    await output.flush();
    isOpen = false;
    await file.close();
    throwIfAborted(signal);

    reportProgress('saving', counts.rowCount, counts.rowCount);
    const mimeType = MIME_TYPES[format];
    const outputFile = { uri: file.uri, fileName, mimeType };
    const savedFile = await exportDestination.saveFile(outputFile);
    if (savedFile !== null) {
      const savedFileName = savedFile.fileName;
      job = { ...job, ...counts, state: 'done', outputFile, savedFileName };
    }
  } catch (error) {
    job = createUnfinishedJob(error);
  }

  if (job.state !== 'done' && file !== null) {
    await discardFile(fileSystem, file, isOpen);
  }
  return job;
}
