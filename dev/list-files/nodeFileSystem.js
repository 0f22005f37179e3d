import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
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

async function listDirectory(uri) {
  const directoryPath = getFilePath(uri);
  const dirents = await fs.readdir(directoryPath, {
    encoding: 'buffer',
    withFileTypes: true,
  });
  return Promise.all(
    dirents.map(async dirent => {
      const filePath = Buffer.concat([directoryPath, SEPARATOR, dirent.name]);
      // A child that cannot be inspected is still listed; reading it reports why.
      const stats = await fs.lstat(filePath).catch(() => null);
      return createStat(filePath, getType(dirent), stats);
    }),
  );
}

async function statFile(uri) {
  const filePath = getFilePath(uri);
  const stats = await fs.lstat(filePath);
  return createStat(filePath, getType(stats), stats);
}

/** Calls `readContent(fileHandle)`. Rejects for a pipe or device, which could block or never end. */
export async function readRegularFile(uri, readContent) {
  const filePath = getFilePath(uri);
  const stats = await fs.stat(filePath);
  if (!stats.isFile()) {
    throw createError(
      ErrorCode.IO_FAILED,
      `path ${filePath} is not a regular file`,
    );
  }
  const fileHandle = await fs.open(filePath);
  try {
    return await readContent(fileHandle);
  } finally {
    await fileHandle.close();
  }
}

function readRange(uri, offset, length) {
  return readRegularFile(uri, async fileHandle => {
    const bytes = new Uint8Array(length);
    const { bytesRead } = await fileHandle.read(bytes, 0, length, offset);
    return bytes.subarray(0, bytesRead);
  });
}

function computeHashes(uri, { algorithms, signal }) {
  return readRegularFile(uri, async fileHandle => {
    const hashes = algorithms.map(algorithm => createHash(algorithm));
    const buffer = Buffer.allocUnsafe(HASH_CHUNK_SIZE);
    let bytesRead;
    do {
      throwIfAborted(signal);
      ({ bytesRead } = await fileHandle.read(buffer));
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
    await fs.mkdir(path.dirname(filePath), { recursive: true });
    const fileHandle = await fs.open(filePath, 'ax');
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
      fs.rm(getFilePath(uri), { force: true }),
    ),
    clearOutputFiles: translateErrors(() =>
      fs.rm(outputDirectory, { recursive: true, force: true }),
    ),
  };
}
