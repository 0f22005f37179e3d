import { createEntry, createUnreadableEntry } from '../catalogue/entry';
import { forEachConcurrently } from '../runtime/concurrency';
import { raceWithAbort } from '../runtime/raceWithAbort';
import {
  FILE_SYSTEM_CONCURRENCY,
  getErrorCode,
  getStopReason,
} from './sourceAccess';

async function createPickedEntry({ sourcePicker, fileSystem }, { uri, name }) {
  try {
    await sourcePicker.restoreAccess(uri);
    const stat = await fileSystem.statFile(uri);
    const currentName = stat.name ?? name;
    return createEntry({ ...stat, uri, name: currentName }, currentName, uri);
  } catch (error) {
    const entry = createEntry(
      { uri, name, type: 'file', mimeType: null },
      name,
      uri,
    );
    return createUnreadableEntry(entry, getErrorCode(error));
  }
}

/**
 * Resolves to `{ entries, stopReason }`, with one entry for each of `files` that
 * was reached before `signal` was aborted. A file without a stat is unreadable.
 */
export async function listPickedFiles({
  services,
  files,
  signal,
  onProgress = () => {},
}) {
  const entriesByIndex = new Array(files.length).fill(null);
  let foundCount = 0;
  const listing = forEachConcurrently(
    files,
    { concurrency: FILE_SYSTEM_CONCURRENCY, signal },
    async (file, index) => {
      entriesByIndex[index] = await createPickedEntry(services, file);
      onProgress({ foundCount: ++foundCount, currentPath: file.name });
    },
  );
  const stopReason = await raceWithAbort(listing, signal).then(
    () => null,
    getStopReason,
  );
  return {
    entries: entriesByIndex.filter(entry => entry !== null),
    stopReason,
  };
}
