// The cell values that EXIF and XMP express alike.

export function describeFlash(hasFired) {
  return hasFired ? 'Fired' : 'Did not fire';
}

/** Returns both coordinates, or neither if they are invalid or both zero (no GPS fix). */
export function getCoordinates(latitude, longitude) {
  const isValid = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
  return isValid && (latitude !== 0 || longitude !== 0)
    ? { latitude, longitude }
    : {};
}

export function convertToDegrees(
  [degrees, minutes = 0, seconds = 0],
  hemisphere,
) {
  const sign = /^[SW]/i.test(hemisphere) ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}
