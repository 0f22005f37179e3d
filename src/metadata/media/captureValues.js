// The camera, time and position that phones record in a video.
import { getCoordinates } from '../image/cameraValues';
import { parseCaptureTime } from '../image/captureTime';

const COORDINATES_PATTERN =
  /^([+-]\d{1,2}(?:\.\d+)?)([+-]\d{1,3}(?:\.\d+)?)(?!\d)/;

/** Parses an ISO 6709 position in decimal degrees, such as "+48.8577+002.2950+035.000/". */
export function parseCoordinates(text) {
  const match = COORDINATES_PATTERN.exec(text);
  return getCoordinates(Number(match?.[1]), Number(match?.[2]));
}

/** A time in UTC ("Z") is not the camera's local time, so it gives null. */
function parseLocalTime(text) {
  return /Z$/.test(text) ? null : parseCaptureTime(text);
}

/** Maps the QuickTime metadata keys among music-metadata's native MP4 tags to columns. */
export function getCaptureValues(nativeTags) {
  const getTag = key =>
    nativeTags.find(({ id }) => id === `mdta:${key}`)?.value;
  const getAppleTag = name => getTag(`com.apple.quicktime.${name}`);
  return {
    cameraMake: getAppleTag('make') ?? getTag('com.android.manufacturer'),
    cameraModel: getAppleTag('model') ?? getTag('com.android.model'),
    processingSoftware: getAppleTag('software'),
    authors: getAppleTag('author'),
    tags: getAppleTag('keywords'),
    capturedAt: parseLocalTime(getAppleTag('creationdate')),
    ...parseCoordinates(getAppleTag('location.ISO6709')),
  };
}
