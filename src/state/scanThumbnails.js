import {
  getThumbnailName,
  hasThumbnail,
  loadThumbnail,
} from '../catalogue/thumbnails';
import { forEachConcurrently } from '../runtime/concurrency';
import { ErrorCode } from '../runtime/errors';
import { filterInSteps, runStepsInTimeSlices } from '../runtime/steps';
import { FILE_SYSTEM_CONCURRENCY } from '../scan/sourceAccess';

/** Returns the `scanSource` options that store thumbnails while temporary access lasts. */
export function createThumbnailOptions(services, id, source) {
  const temporaryUris = new Set(
    source.files?.filter(file => file.isAccessTemporary).map(file => file.uri),
  );
  return {
    needsThumbnail: entry =>
      temporaryUris.size > 0 &&
      hasThumbnail(entry) &&
      temporaryUris.has(entry.uri),
    async storeThumbnail(entry) {
      try {
        await loadThumbnail(services, id, entry, { isPersistent: true });
      } catch (error) {
        // An image that cannot be decoded is still a valid entry.
        if (error.code === ErrorCode.DISK_FULL) {
          throw error;
        }
      }
    },
  };
}

function isThumbnailStale(previousEntry, entry) {
  return (
    entry === undefined ||
    entry.sizeBytes !== previousEntry.sizeBytes ||
    entry.modifiedAt !== previousEntry.modifiedAt
  );
}

/** Removes the thumbnails of files that a scan dropped or found changed. Never rejects. */
export async function removeStaleThumbnails(
  { thumbnailGenerator },
  id,
  previousEntries,
  entriesByKey,
) {
  const staleEntries = await runStepsInTimeSlices(
    filterInSteps(
      previousEntries,
      entry =>
        hasThumbnail(entry) &&
        isThumbnailStale(entry, entriesByKey.get(entry.key)),
    ),
  );
  await forEachConcurrently(
    staleEntries,
    { concurrency: FILE_SYSTEM_CONCURRENCY },
    entry =>
      thumbnailGenerator
        .removeThumbnail({ groupId: id, name: getThumbnailName(entry) })
        // Deleting the catalogue removes whatever remains.
        .catch(() => {}),
  );
}
