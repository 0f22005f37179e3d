import { getThumbnailName, hasThumbnail } from '../catalogue/thumbnails';
import { forEachConcurrently } from '../runtime/concurrency';
import { ErrorCode } from '../runtime/errors';

export const MAX_THUMBNAIL_COUNT = 2000;

// One fixed group, so that the next export removes what an interrupted one left.
const EXPORT_GROUP_ID = 'export';
// Each call may hold a decoded photo in native memory.
const CONCURRENCY = 3;

function isThumbnailEntry(entry) {
  return entry.kind === 'image' && hasThumbnail(entry);
}

/** Counts the entries that qualify for a thumbnail, before MAX_THUMBNAIL_COUNT applies. */
export function countThumbnailEntries(entries) {
  return entries.filter(isThumbnailEntry).length;
}

/** Returns a function that resolves to the URI to resize: the display thumbnail, else the original. */
function createSourceResolver({ thumbnailGenerator, sourcePicker }, catalogue) {
  let directoryAccess = null;

  function restoreAccess(entry) {
    if (catalogue.sourceType !== 'directory') {
      return sourcePicker.restoreAccess(entry.uri);
    }
    directoryAccess ??= sourcePicker.restoreAccess(catalogue.sourceUri);
    return directoryAccess;
  }

  return async entry => {
    const displayThumbnailUri = await thumbnailGenerator.findThumbnail({
      groupId: catalogue.id,
      name: getThumbnailName(entry),
    });
    if (displayThumbnailUri !== null) {
      return displayThumbnailUri;
    }
    await restoreAccess(entry);
    return entry.uri;
  };
}

async function createImage({ thumbnailGenerator, fileSystem }, request) {
  const { uri, width, height } = await thumbnailGenerator.createThumbnail({
    ...request,
    kind: 'image',
    groupId: EXPORT_GROUP_ID,
    isPersistent: false,
  });
  const { sizeBytes } = await fileSystem.statFile(uri);
  const bytes = await fileSystem.readRange(uri, 0, sizeBytes);
  return { bytes, width, height };
}

/**
 * Creates the thumbnails of the first MAX_THUMBNAIL_COUNT images in `entries`.
 * Resolves to `{ size, images, failedCount }`, where `images` holds
 * `{ rowIndex, bytes, width, height }` in row order. An image that cannot be read
 * or decoded is counted; a full disk rejects.
 */
export async function loadThumbnails({
  services,
  catalogue,
  entries,
  thumbnailSize,
  signal,
  reportProgress,
}) {
  const rowIndexes = Array.from(entries.keys())
    .filter(rowIndex => isThumbnailEntry(entries[rowIndex]))
    .slice(0, MAX_THUMBNAIL_COUNT);
  const resolveSourceUri = createSourceResolver(services, catalogue);
  const images = [];
  let failedCount = 0;

  async function loadImage(rowIndex) {
    try {
      const image = await createImage(services, {
        uri: await resolveSourceUri(entries[rowIndex]),
        maxSize: thumbnailSize,
        name: `${rowIndex}.jpg`,
      });
      images.push({ ...image, rowIndex });
    } catch (error) {
      if (error.code === ErrorCode.DISK_FULL) {
        throw error;
      }
      failedCount += 1;
    }
    const completedCount = images.length + failedCount;
    reportProgress('thumbnails', completedCount, rowIndexes.length);
  }

  reportProgress('thumbnails', 0, rowIndexes.length);
  try {
    await forEachConcurrently(
      rowIndexes,
      { concurrency: CONCURRENCY, signal },
      loadImage,
    );
  } finally {
    await services.thumbnailGenerator.removeThumbnails(EXPORT_GROUP_ID);
  }
  images.sort((first, second) => first.rowIndex - second.rowIndex);
  return { size: thumbnailSize, images, failedCount };
}
