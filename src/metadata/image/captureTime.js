const DATE_TIME_PATTERN =
  /^(\d{4})[:/.-](\d\d)[:/.-](\d\d)[ T:]+(\d\d):(\d\d)(?::(\d\d))?(?:\.\d+)?\s*(Z|[+-]\d\d:?\d\d)?/;
const OFFSET_PATTERN = /^([+-](?:0\d|1[0-4])):?([0-5]\d)/;

function formatOffset(text) {
  const match = OFFSET_PATTERN.exec(text === 'Z' ? '+00:00' : text);
  return match ? `${match[1]}:${match[2]}` : '';
}

/**
 * Converts an EXIF or XMP date and time to ISO 8601, or to null if it is invalid
 * or has no time. The fields stay as text: a `Date` in the device's zone would
 * move a time that falls in a daylight saving gap.
 */
export function parseCaptureTime(dateTimeText, offsetText) {
  const match = DATE_TIME_PATTERN.exec(String(dateTimeText).trim());
  if (!match) {
    return null;
  }
  const [, year, month, day, hour, minute, second = '00', offset] = match;
  const wallClock = `${year}-${month}-${day}T${hour}:${minute}:${second}`;
  const utcDate = new Date(
    Date.UTC(year, month - 1, day, hour, minute, second),
  );
  return utcDate.toISOString().startsWith(wallClock)
    ? wallClock + formatOffset(offset ?? offsetText)
    : null;
}
