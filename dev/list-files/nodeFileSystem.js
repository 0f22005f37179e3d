// Short operations use synchronous calls, which cost less than a thread-pool round trip.
import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import {
  createError,
  ErrorCode,
  throwIfAborted,
} from '../../src/runtime/errors';

const URI_PREFIX = 'node://';
const HASH_CHUNK_SIZE = 256 * 1024;
const SEPARATOR = Buffer.from(path.sep);
const ERROR_CODES_BY_SYSTEM_CODE = {
  ENOENT: ErrorCode.NOT_FOUND,
  ENOTDIR: ErrorCode.NOT_FOUND,
  EACCES: ErrorCode.ACCESS_DENIED,
  EPERM: ErrorCode.ACCESS_DENIED,
  ENOSPC: ErrorCode.DISK_FULL,
  EDQUOT: ErrorCode.DISK_FULL,
};

const readChunk = promisify(fs.read);

// A URI encodes the bytes of a path, because a file name need not be UTF-8.
export const getFileUri = filePath =>
  URI_PREFIX + encodeURIComponent(Buffer.from(filePath).toString('latin1'));
export const getFilePath = uri =>
  Buffer.from(decodeURIComponent(uri.slice(URI_PREFIX.length)), 'latin1');

/** Wraps `operation` so that a system error rejects with an `ErrorCode`. */
export function translateErrors(operation) {
  return async (...parameters) => {
    try {
      return await operation(...parameters);
    } catch (error) {
      if (error.syscall === undefined) {
        throw error;
      }
      const code =
        ERROR_CODES_BY_SYSTEM_CODE[error.code] ?? ErrorCode.IO_FAILED;
      throw createError(code, error.message, error);
    }
  };
}

function getType(statsOrDirent) {
  if (statsOrDirent.isSymbolicLink()) {
    return 'symlink';
  }
  return statsOrDirent.isDirectory() ? 'directory' : 'file';
}

function createStat(filePath, type, stats) {
  return {
    uri: getFileUri(filePath),
    name: path.basename(filePath.toString()),
    type,
    mimeType: null,
    sizeBytes: stats && type === 'file' ? stats.size : null,
    modifiedAt: stats ? Math.floor(stats.mtimeMs) : null,
    // A file system without creation times reports 0.
    createdAt: stats?.birthtimeMs > 0 ? Math.floor(stats.birthtimeMs) : null,
  };
}

/** A child that cannot be inspected is still listed; reading it reports why. */
function findChildStats(filePath) {
  try {
    return fs.lstatSync(filePath);
  } catch {
    return null;
  }
}

function listDirectory(uri) {
  const directoryPath = getFilePath(uri);
  return fs
    .readdirSync(directoryPath, { encoding: 'buffer', withFileTypes: true })
    .map(dirent => {
      const filePath = Buffer.concat([directoryPath, SEPARATOR, dirent.name]);
      return createStat(filePath, getType(dirent), findChildStats(filePath));
    });
}

function statFile(uri) {
  const filePath = getFilePath(uri);
  const stats = fs.lstatSync(filePath);
  return createStat(filePath, getType(stats), stats);
}

/** Calls `readContent(fileDescriptor)`. Rejects for a pipe or device, which could block or never end. */
export async function readRegularFile(uri, readContent) {
  const filePath = getFilePath(uri);
  if (!fs.statSync(filePath).isFile()) {
    throw createError(
      ErrorCode.IO_FAILED,
      `path ${filePath} is not a regular file`,
    );
  }
  const fileDescriptor = fs.openSync(filePath, 'r');
  try {
    return await readContent(fileDescriptor);
  } finally {
    fs.closeSync(fileDescriptor);
  }
}

function readRange(uri, offset, length) {
  return readRegularFile(uri, fileDescriptor => {
    const bytes = new Uint8Array(length);
    const bytesRead = fs.readSync(fileDescriptor, bytes, 0, length, offset);
    return bytes.subarray(0, bytesRead);
  });
}

function computeHashes(uri, { algorithms, signal }) {
  return readRegularFile(uri, async fileDescriptor => {
    const hashes = algorithms.map(algorithm => createHash(algorithm));
    const buffer = Buffer.allocUnsafe(HASH_CHUNK_SIZE);
    let bytesRead;
    do {
      throwIfAborted(signal);
      ({ bytesRead } = await readChunk(fileDescriptor, { buffer }));
      for (const hash of hashes) {
        hash.update(buffer.subarray(0, bytesRead));
      }
    } while (bytesRead > 0);
    return Object.fromEntries(
      algorithms.map((name, index) => [name, hashes[index].digest('hex')]),
    );
  });
}

/** Returns the `fileSystem` service. Output files go in `outputDirectory`, which is created on demand. */
export function createNodeFileSystem(outputDirectory) {
  async function createOutputFile(fileName) {
    const filePath = path.join(outputDirectory, randomUUID(), fileName);
    await fs.promises.mkdir(path.dirname(filePath), { recursive: true });
    const fileHandle = await fs.promises.open(filePath, 'ax');
    return {
      uri: getFileUri(filePath),
      appendBytes: translateErrors(bytes => fileHandle.appendFile(bytes)),
      close: translateErrors(() => fileHandle.close()),
    };
  }

  return {
    listDirectory: translateErrors(listDirectory),
    statFile: translateErrors(statFile),
    readRange: translateErrors(readRange),
    computeHashes: translateErrors(computeHashes),
    createOutputFile: translateErrors(createOutputFile),
    removeFile: translateErrors(uri =>
      fs.promises.rm(getFilePath(uri), { force: true }),
    ),
    clearOutputFiles: translateErrors(() =>
      fs.promises.rm(outputDirectory, { recursive: true, force: true }),
    ),
  };
}
