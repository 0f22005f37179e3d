const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const NON_ASCII_CHARACTER_PATTERN =
  /[\ud800-\udbff][\udc00-\udfff]|[\u0080-\uffff]/g;

/** Accents, Hebrew and Arabic vowel marks, variation selectors and zero-width characters. */
const IGNORED_CHARACTER_PATTERN =
  // eslint-disable-next-line no-misleading-character-class -- the class lists lone marks on purpose
  /[\u00ad\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670\u1ab0-\u1aff\u1dc0-\u1dff\u200b-\u200f\ufe00-\ufe0f]/g;

/** Letters and punctuation that Unicode does not decompose but that people type without the mark. */
// prettier-ignore
const FOLDED_EQUIVALENTS = {
  æ: 'ae', đ: 'd', ð: 'd', ħ: 'h', ı: 'i', ł: 'l', ø: 'o', œ: 'oe', ß: 'ss', þ: 'th', ς: 'σ',
  '‘': "'", '’': "'", '“': '"', '”': '"', '‐': '-', '–': '-', '—': '-',
};

// On Android, Hermes normalises and lower-cases non-ASCII text through slow
// platform calls, so each distinct character makes them only once.
const foldedCharacters = new Map();

function foldCharacter(character) {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = character
      .normalize('NFKD')
      .toLowerCase()
      .replace(IGNORED_CHARACTER_PATTERN, '')
      .replace(
        NON_ASCII_CHARACTER_PATTERN,
        letter => FOLDED_EQUIVALENTS[letter] ?? letter,
      );
    foldedCharacters.set(character, folded);
  }
  return folded;
}

const toLowerCase = text => text.toLowerCase();

/** Returns the form of `text` in which case, accents and Unicode normalisation make no difference. */
export function foldText(text) {
  if (!NON_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  const folded = text.replace(NON_ASCII_CHARACTER_PATTERN, foldCharacter);
  return NON_ASCII_PATTERN.test(folded)
    ? folded.replace(/[A-Z]+/g, toLowerCase)
    : folded.toLowerCase();
}

/** Returns `text` in Unicode NFC. */
export function composeText(text) {
  return NON_ASCII_PATTERN.test(text) ? text.normalize('NFC') : text;
}
