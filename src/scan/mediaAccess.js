// Without ACCESS_MEDIA_LOCATION, Android zeroes the GPS bytes of photos and
// videos as they are read. The hash of those bytes is not the file's hash.
import { isImageOrVideo, isRegularFile } from '../catalogue/entry';

export function isRedactable(entry) {
  return isImageOrVideo(entry) && isRegularFile(entry);
}

/**
 * Resolves to true if the `isRedactable` ones among `entries` will be read with
 * their location zeroed. Requests the permission only if there is such an entry
 * and `confirmMediaAccess()`, which explains the request, resolves to true.
 */
export async function checkMediaRedaction({
  photoPermission,
  entries,
  confirmMediaAccess = async () => false,
}) {
  if (!photoPermission.isRequiredForMediaFiles || !entries.some(isRedactable)) {
    return false;
  }
  try {
    const status = await photoPermission.getStatus();
    if (status === 'undetermined' && (await confirmMediaAccess())) {
      return (await photoPermission.requestAccess()) !== 'granted';
    }
    return status !== 'granted';
  } catch {
    // An unknown status counts as a refusal, which can never yield a wrong hash.
    return true;
  }
}
