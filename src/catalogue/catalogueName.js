export const MAX_NAME_LENGTH = 80;

/** Counts code points, so that an emoji is one character. Surrounding spaces do not count. */
export function getNameLength(name) {
  return [...name.trim()].length;
}

export function isValidName(name) {
  const nameLength = getNameLength(name);
  return nameLength >= 1 && nameLength <= MAX_NAME_LENGTH;
}

export function truncateName(name) {
  return [...name.trim()].slice(0, MAX_NAME_LENGTH).join('');
}
