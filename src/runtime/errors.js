/** The failure causes that callers branch on and that screens translate. */
export const ErrorCode = Object.freeze({
  CANCELLED: 'cancelled',
  /** The file or directory is known not to exist. */
  NOT_FOUND: 'notFound',
  /** Access was refused or has lapsed, or that cannot be told from absence. */
  ACCESS_DENIED: 'accessDenied',
  /** The content is in cloud storage and not on the device. */
  NOT_DOWNLOADED: 'notDownloaded',
  IO_FAILED: 'ioFailed',
  DISK_FULL: 'diskFull',
  NO_VIEWER: 'noViewer',
  DECODE_FAILED: 'decodeFailed',
  LIMIT_EXCEEDED: 'limitExceeded',
  DATA_CORRUPT: 'dataCorrupt',
  UNSUPPORTED_VERSION: 'unsupportedVersion',
});

export function createError(code, message, cause) {
  return Object.assign(new Error(message), { code, cause });
}

export function isCancellation(error) {
  return error?.code === ErrorCode.CANCELLED;
}

export function createCancellationError() {
  return createError(ErrorCode.CANCELLED, 'signal was aborted');
}

export function throwIfAborted(signal) {
  if (signal?.aborted) {
    throw createCancellationError();
  }
}
