/** Shortens `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text, maxLength) {
  const splitsPair = text.codePointAt(maxLength - 1) > 0xffff;
  return text.slice(0, splitsPair ? maxLength - 1 : maxLength);
}

function isPrintable(character) {
  const codePoint = character.codePointAt(0);
  const isControl = codePoint < 0x20 || codePoint === 0x7f;
  const isLoneSurrogate = codePoint >= 0xd800 && codePoint <= 0xdfff;
  const isNonCharacter = codePoint === 0xfffe || codePoint === 0xffff;
  return !(isControl || isLoneSurrogate || isNonCharacter);
}

/** Replaces each character that file names and XML cannot hold with a space. */
export function replaceUnprintable(text) {
  return Array.from(text, character =>
    isPrintable(character) ? character : ' ',
  ).join('');
}
