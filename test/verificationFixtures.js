import { scanSource } from '../src/scan/scanSource';
import {
  createDirectorySource,
  createFakeServices,
} from './fakes/fakeServices';
import { getMemoryPath } from './fakes/memoryFileSystem';

export const COPY_SOURCE = createDirectorySource('Copy');

/**
 * Writes `contentByPath` to both Source/ and Copy/ and scans `source`. Resolves
 * to the fakes with the `catalogue` and `content` of that scan.
 */
export async function scanWithCopy(
  contentByPath,
  {
    source = createDirectorySource('Source'),
    setUp = () => {},
    ...options
  } = {},
) {
  const fakes = createFakeServices();
  for (const rootPath of ['Source', 'Copy']) {
    fakes.disk.createDirectory(rootPath);
    for (const [path, content] of Object.entries(contentByPath)) {
      fakes.disk.writeFile(`${rootPath}/${path}`, content);
    }
  }
  setUp(fakes.disk);
  const scanOptions = {
    includeSubdirectories: source.type === 'directory',
    kindFilter: 'all',
    includeHashes: true,
    ...options,
  };
  const { status, partialReason, entries } = await scanSource({
    services: fakes.services,
    source,
    ...scanOptions,
  });
  return {
    ...fakes,
    catalogue: {
      ...scanOptions,
      sourceType: source.type,
      sourceUri: source.uri ?? null,
      status,
      partialReason,
    },
    content: { entries, edits: new Map(), removedKeys: new Set() },
  };
}

/** Returns a function that lists the paths hashed from now on, sorted. */
export function recordHashedPaths({ services }) {
  const spy = jest.spyOn(services.fileSystem, 'computeHashes');
  return () => spy.mock.calls.map(([uri]) => getMemoryPath(uri)).sort();
}

/** Returns "path: status", with the reason in parentheses, for each result. */
export function describeResults({ results }) {
  return results.map(
    ({ relativePath, status, reason }) =>
      `${relativePath}: ${status}${reason ? ` (${reason})` : ''}`,
  );
}
