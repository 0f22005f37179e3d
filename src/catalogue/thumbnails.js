import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { isImageOrVideo } from './entry';

const DISPLAY_THUMBNAIL_SIZE = 256;

export function hasThumbnail(entry) {
  return (
    isImageOrVideo(entry) &&
    !entry.isSymbolicLink &&
    entry.readStatus !== 'unreadable'
  );
}

/** Returns a file name that changes when the file's size or modification time does. */
export function getThumbnailName({ key, sizeBytes, modifiedAt }) {
  const identity = JSON.stringify([key, sizeBytes, modifiedAt]);
  return `${bytesToHex(md5(utf8ToBytes(identity)))}.jpg`;
}

/** Resolves to the URI of the display thumbnail, and creates it if it is not stored. */
export async function loadThumbnail(
  { thumbnailGenerator },
  catalogueId,
  entry,
  { isPersistent = false } = {},
) {
  const location = { groupId: catalogueId, name: getThumbnailName(entry) };
  const storedUri = await thumbnailGenerator.findThumbnail(location);
  if (storedUri !== null) {
    return storedUri;
  }
  const thumbnail = await thumbnailGenerator.createThumbnail({
    ...location,
    uri: entry.uri,
    kind: entry.kind,
    maxSize: DISPLAY_THUMBNAIL_SIZE,
    isPersistent,
  });
  return thumbnail.uri;
}
