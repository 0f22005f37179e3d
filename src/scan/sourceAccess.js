import { forEachConcurrently } from '../runtime/concurrency';
import { createError, ErrorCode, isCancellation } from '../runtime/errors';

/** Pending calls to the file system, whose latency on a phone exceeds the parsing time. */
export const FILE_SYSTEM_CONCURRENCY = 8;
export const HASH_CONCURRENCY = 4;

const SOURCE_LOST = 'sourceLost';

export const getErrorCode = error => error?.code ?? ErrorCode.IO_FAILED;

/** Maps an error that ends a scan early to its `partialReason`, and rethrows any other. */
export function getStopReason(error) {
  if (isCancellation(error)) {
    return 'cancelled';
  }
  if (error?.code === SOURCE_LOST) {
    return 'sourceLost';
  }
  throw error;
}

/**
 * Tells the failure of one file from the loss of the whole source. Rethrows
 * `error` if it is a cancellation, and throws an error for `getStopReason` if
 * none of `probeUris` can be reached any more.
 */
export async function throwIfScanMustStop(fileSystem, probeUris, error) {
  if (isCancellation(error)) {
    throw error;
  }
  const probes = await Promise.allSettled(
    probeUris.map(uri => fileSystem.statFile(uri)),
  );
  if (probes.every(probe => probe.status === 'rejected')) {
    throw createError(
      SOURCE_LOST,
      `probeUris are unreachable: ${probeUris}`,
      error,
    );
  }
}

export function getSourceUris(source) {
  return source.type === 'directory'
    ? [source.uri]
    : source.files.map(file => file.uri);
}

/** Restores access to all of `source`. Resolves to whether any part of it is reachable. */
export async function restoreSourceAccess(
  { sourcePicker, fileSystem },
  source,
) {
  let isReachable = false;
  await forEachConcurrently(
    getSourceUris(source),
    { concurrency: FILE_SYSTEM_CONCURRENCY },
    async uri => {
      try {
        await sourcePicker.restoreAccess(uri);
        if (!isReachable) {
          await fileSystem.statFile(uri);
          isReachable = true;
        }
      } catch {
        // Another file of the source may still be reachable.
      }
    },
  );
  return isReachable;
}
