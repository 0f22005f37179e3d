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
  const value = degrees + minutes / 60 + seconds / 3600;
  // Some writers give both a minus sign and the hemisphere.
  return /^[SW]/i.test(hemisphere) ? -Math.abs(value) : value;
}
