import { md5 } from 'js-md5';
import { sha256 } from 'js-sha256';
import {
  createError,
  ErrorCode,
  throwIfAborted,
} from '../../src/runtime/errors';
import { createUri, parseUri } from './browserDisk';
import { createBlobNode, getBaseName } from './volume';

const HASH_CHUNK_SIZE = 1024 * 1024;
const HASH_FUNCTIONS = { md5, sha256 };
const PAUSE_POLL_INTERVAL_MS = 25;

const sleep = delayMs => new Promise(resolve => setTimeout(resolve, delayMs));

function createStat(uri, node) {
  return {
    uri,
    name: getBaseName(parseUri(uri).path),
    type: node.type,
    mimeType: node.mimeType ?? null,
    sizeBytes: node.sizeBytes ?? null,
    modifiedAt: node.modifiedAt ?? null,
    createdAt: node.createdAt ?? null,
  };
}

async function readBlobRange(blob, offset, length) {
  try {
    const slice = blob.slice(offset, offset + length);
    return new Uint8Array(await slice.arrayBuffer());
  } catch (error) {
    // The browser refuses to read a picked file that has changed on disk.
    throw createError(
      ErrorCode.IO_FAILED,
      `reading ${length} bytes at offset ${offset} failed`,
      error,
    );
  }
}

export function createBrowserFileSystem(conditionStore, disk) {
  const outputVolume = disk.getVolume('output');

  /** Applies the `latencyMs` and `pausedOperations` conditions. */
  async function delayOperation(operation, signal) {
    const { latencyMs } = conditionStore.getState();
    if (latencyMs > 0) {
      await sleep(latencyMs);
    }
    while (conditionStore.getState().pausedOperations.includes(operation)) {
      throwIfAborted(signal);
      await sleep(PAUSE_POLL_INTERVAL_MS);
    }
    throwIfAborted(signal);
  }

  return {
    async listDirectory(uri) {
      await delayOperation('listDirectory');
      await disk.openNode(uri, 'directory');
      const { volumeName, path } = parseUri(uri);
      const volume = disk.getVolume(volumeName);
      return volume
        .getChildPaths(path)
        .map(childPath =>
          createStat(
            createUri(volumeName, childPath),
            volume.getNode(childPath),
          ),
        );
    },
    statFile: async uri => createStat(uri, await disk.findNode(uri)),
    async readRange(uri, offset, length) {
      await delayOperation('readRange');
      return readBlobRange(await disk.openBlob(uri), offset, length);
    },
    async computeHashes(uri, { algorithms, signal }) {
      await delayOperation('computeHashes', signal);
      const blob = await disk.openBlob(uri);
      const hashes = algorithms.map(name => HASH_FUNCTIONS[name].create());
      for (let offset = 0; offset < blob.size; offset += HASH_CHUNK_SIZE) {
        const chunk = await readBlobRange(blob, offset, HASH_CHUNK_SIZE);
        throwIfAborted(signal);
        hashes.forEach(hash => hash.update(chunk));
      }
      return Object.fromEntries(
        algorithms.map((name, index) => [name, hashes[index].hex()]),
      );
    },
    async createOutputFile(fileName) {
      const path = `${crypto.randomUUID()}/${fileName}`;
      const chunks = [];
      const storeChunks = () =>
        outputVolume.setNode(
          path,
          createBlobNode(new Blob(chunks), Date.now()),
        );
      storeChunks();
      return {
        uri: createUri('output', path),
        async appendBytes(bytes) {
          await delayOperation('appendBytes');
          if (conditionStore.getState().isDiskFull) {
            throw createError(
              ErrorCode.DISK_FULL,
              `appendBytes: isDiskFull rejects ${bytes.length} bytes`,
            );
          }
          chunks.push(new Blob([bytes]));
        },
        close: async () => storeChunks(),
      };
    },
    removeFile: async uri => outputVolume.removeNode(parseUri(uri).path),
    clearOutputFiles: async () =>
      outputVolume.getChildPaths('').forEach(outputVolume.removeNode),
  };
}
