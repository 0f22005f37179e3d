import { concatBytes } from '@noble/hashes/utils.js';
import { md5 } from 'js-md5';
import { sha256 } from 'js-sha256';
import {
  createError,
  ErrorCode,
  throwIfAborted,
} from '../../src/runtime/errors';

const URI_SCHEME = 'memory://';
const OUTPUT_DIRECTORY = '.output';
const DEFAULT_MODIFIED_AT = Date.UTC(2026, 8, 12, 12, 3, 9);
const HASH_FUNCTIONS = { md5, sha256 };

export const getMemoryUri = path => URI_SCHEME + encodeURIComponent(path);
export const getMemoryPath = uri =>
  decodeURIComponent(uri.slice(URI_SCHEME.length));

function splitPath(path) {
  const separatorIndex = path.lastIndexOf('/');
  return {
    parentPath: path.slice(0, Math.max(separatorIndex, 0)),
    name: path.slice(separatorIndex + 1),
  };
}

/**
 * Returns the `fileSystem` service, and `disk`, through which a test sets up
 * and inspects its content by path.
 */
export function createMemoryFileSystem() {
  const nodesByPath = new Map([
    ['', { type: 'directory', childPaths: new Set() }],
  ]);
  const errorCodesByPath = new Map();
  let outputFileCount = 0;

  function addNode(path, node) {
    const { parentPath } = splitPath(path);
    disk.createDirectory(parentPath);
    nodesByPath.get(parentPath).childPaths.add(path);
    nodesByPath.set(path, { modifiedAt: DEFAULT_MODIFIED_AT, ...node });
  }

  function getNode(uri) {
    const path = getMemoryPath(uri);
    for (const [failingPath, errorCode] of errorCodesByPath) {
      if (path === failingPath || path.startsWith(`${failingPath}/`)) {
        throw createError(errorCode, `injected ${errorCode} for path ${path}`);
      }
    }
    if (!nodesByPath.has(path)) {
      throw createError(ErrorCode.NOT_FOUND, `path ${path} does not exist`);
    }
    return nodesByPath.get(path);
  }

  function createStat(path) {
    const node = nodesByPath.get(path);
    return {
      uri: getMemoryUri(path),
      name: splitPath(path).name,
      type: node.type,
      mimeType: node.mimeType ?? null,
      sizeBytes: node.bytes?.length ?? null,
      modifiedAt: node.modifiedAt,
      createdAt: node.createdAt ?? null,
    };
  }

  const disk = {
    /** `content` is a string or bytes. `attributes` sets `type`, `mimeType`, `modifiedAt` or `createdAt`. */
    writeFile(path, content, attributes) {
      const bytes =
        typeof content === 'string'
          ? new TextEncoder().encode(content)
          : content;
      addNode(path, { type: 'file', bytes, ...attributes });
    },
    writeFiles(contentByPath) {
      for (const [path, content] of Object.entries(contentByPath)) {
        disk.writeFile(path, content);
      }
    },
    createDirectory(path) {
      if (!nodesByPath.has(path)) {
        addNode(path, { type: 'directory', childPaths: new Set() });
      }
    },
    removePath(path) {
      nodesByPath.get(path)?.childPaths?.forEach(disk.removePath);
      nodesByPath.get(splitPath(path).parentPath)?.childPaths.delete(path);
      nodesByPath.delete(path);
    },
    /** Makes every operation on `path` and its descendants reject with `errorCode`. */
    failPath: (path, errorCode = ErrorCode.ACCESS_DENIED) =>
      errorCodesByPath.set(path, errorCode),
    restorePath: path => errorCodesByPath.delete(path),
    hasPath: path => nodesByPath.has(path),
    readFile: uri => getNode(uri).bytes,
    getOutputPaths: () =>
      [...nodesByPath.keys()].filter(
        path =>
          path.startsWith(OUTPUT_DIRECTORY) &&
          nodesByPath.get(path).type === 'file',
      ),
  };

  const fileSystem = {
    listDirectory: async uri => [...getNode(uri).childPaths].map(createStat),
    async statFile(uri) {
      getNode(uri);
      return createStat(getMemoryPath(uri));
    },
    readRange: async (uri, offset, length) =>
      new Uint8Array(getNode(uri).bytes.subarray(offset, offset + length)),
    async computeHashes(uri, { algorithms, signal }) {
      throwIfAborted(signal);
      const { bytes } = getNode(uri);
      return Object.fromEntries(
        algorithms.map(algorithm => [
          algorithm,
          HASH_FUNCTIONS[algorithm](bytes),
        ]),
      );
    },
    async createOutputFile(fileName) {
      const path = `${OUTPUT_DIRECTORY}/${++outputFileCount}/${fileName}`;
      const chunks = [];
      disk.writeFile(path, new Uint8Array(0));
      return {
        uri: getMemoryUri(path),
        async appendBytes(bytes) {
          chunks.push(new Uint8Array(bytes));
        },
        async close() {
          disk.writeFile(path, concatBytes(...chunks));
        },
      };
    },
    removeFile: async uri => disk.removePath(getMemoryPath(uri)),
    clearOutputFiles: async () => disk.removePath(OUTPUT_DIRECTORY),
  };

  return { fileSystem, disk };
}
