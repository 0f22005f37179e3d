import { throwIfAborted } from '../runtime/errors';
import { createTimeSlicer } from '../runtime/timeSlicer';

// On a phone each chunk is encoded as base64 and costs one native call.
const CHUNK_BYTES = 128 * 1024;

/**
 * Connects synchronous writers to an output file. `writeBytes` only queues;
 * `drain`, which the loops call, appends the full chunks, yields to the event
 * loop between time slices, and rejects once `signal` is aborted.
 */
export function createOutputStream({ file, signal, reportProgress }) {
  const timeSlicer = createTimeSlicer(signal);
  const fullChunks = [];
  let chunk = new Uint8Array(CHUNK_BYTES);
  let chunkLength = 0;

  function writeBytes(bytes) {
    let offset = 0;
    while (offset < bytes.length) {
      const slice = bytes.subarray(offset, offset + CHUNK_BYTES - chunkLength);
      chunk.set(slice, chunkLength);
      chunkLength += slice.length;
      offset += slice.length;
      if (chunkLength === CHUNK_BYTES) {
        endChunk();
      }
    }
  }

  function endChunk() {
    fullChunks.push(chunk.subarray(0, chunkLength));
    chunk = new Uint8Array(CHUNK_BYTES);
    chunkLength = 0;
  }

  async function yieldIfExpired() {
    throwIfAborted(signal);
    if (timeSlicer.isExpired()) {
      await timeSlicer.yieldControl();
    }
  }

  async function drain() {
    await yieldIfExpired();
    while (fullChunks.length > 0) {
      await file.appendBytes(fullChunks.shift());
      await yieldIfExpired();
    }
  }

  /** Calls `processItem(item, index)` for each item, and `onPause(completedCount)` before each pause. */
  async function forEachItem(items, processItem, onPause) {
    for (let index = 0; index < items.length; index++) {
      if (fullChunks.length > 0 || timeSlicer.isExpired()) {
        onPause?.(index);
        await drain();
      }
      processItem(items[index], index);
    }
  }

  return {
    writeBytes,
    drain,
    forEachItem,
    /** `forEachItem` for the rows that the 'writing' phase counts. */
    async forEachRow(rows, writeRow) {
      await forEachItem(rows, writeRow, completedCount =>
        reportProgress('writing', completedCount, rows.length),
      );
      reportProgress('writing', rows.length, rows.length);
    },
    async flush() {
      if (chunkLength > 0) {
        endChunk();
      }
      await drain();
    },
  };
}
