import { createUnscannedApp } from './appFixtures';
import { createDirectorySource } from './fakes/fakeServices';
import { getMemoryPath } from './fakes/memoryFileSystem';

export const COPY_SOURCE = createDirectorySource('Copy');

/**
 * Writes `contentByPath` to both Source/ and Copy/, calls `setUp(disk)` and scans.
 * Resolves to the fakes with the `catalogue` and `content` of that scan.
 */
export async function scanWithCopy(
  contentByPath,
  { setUp, entryLimit, ...options } = {},
) {
  const app = createUnscannedApp(contentByPath, {
    includeHashes: true,
    ...options,
  });
  app.disk.createDirectory('Copy');
  for (const [path, content] of Object.entries(contentByPath)) {
    app.disk.writeFile(`Copy/${path}`, content);
  }
  setUp?.(app.disk);
  await app.scan({ entryLimit });
  return {
    ...app.fakes,
    catalogue: app.getCatalogue(),
    content: app.getContent(),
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
