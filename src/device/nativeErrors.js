import { createError, ErrorCode } from '../runtime/errors';

const ERROR_CODES_BY_NATIVE_CODE = {
  ENOENT: ErrorCode.NOT_FOUND,
  EACCES: ErrorCode.ACCESS_DENIED,
  EDATALESS: ErrorCode.NOT_DOWNLOADED,
  ECANCELED: ErrorCode.CANCELLED,
};

// No library has a code for a full disk, but each passes on the system's message.
const DISK_FULL_PATTERN =
  /No space left on device|Disk quota exceeded|Quota exceeded/;

export function translateError(error, defaultCode = ErrorCode.IO_FAILED) {
  const code = DISK_FULL_PATTERN.test(error.message)
    ? ErrorCode.DISK_FULL
    : (ERROR_CODES_BY_NATIVE_CODE[error.code] ?? defaultCode);
  return createError(code, error.message, error);
}

/** Awaits a native call, and rejects with an `ErrorCode` if it fails. */
export async function awaitNative(promise, defaultCode) {
  try {
    return await promise;
  } catch (error) {
    throw translateError(error, defaultCode);
  }
}
