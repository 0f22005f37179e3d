import { getColumn } from '../catalogue/columns';
import { MAX_TEXT_LENGTH } from './limits';

const DECIMAL_COUNTS = { latitude: 6, longitude: 6 };
const DEFAULT_DECIMAL_COUNT = 3;
const SIGNED_COLUMN_KEYS = ['latitude', 'longitude'];

function normalizeText(value) {
  if (Array.isArray(value)) {
    const parts = value.map(normalizeText).filter(part => part !== null);
    return normalizeText([...new Set(parts)].join(', '));
  }
  if (typeof value !== 'string' && !Number.isFinite(value)) {
    return null;
  }
  const text = String(value).replace(/[\0\ufeff]/g, '');
  return text.trim().slice(0, MAX_TEXT_LENGTH) || null;
}

function normalizeNumber(value, { key, type }) {
  if (!Number.isFinite(value) || Math.abs(value) > Number.MAX_SAFE_INTEGER) {
    return null;
  }
  const decimalCount =
    type === 'int' ? 0 : (DECIMAL_COUNTS[key] ?? DEFAULT_DECIMAL_COUNT);
  // Adding 0 turns -0 into 0.
  const rounded =
    (Number.isInteger(value) ? value : Number(value.toFixed(decimalCount))) + 0;
  return rounded > 0 || SIGNED_COLUMN_KEYS.includes(key) ? rounded : null;
}

/**
 * Copies `values` (by column key) into the cells of `metadata` that are still
 * blank, so the first source to give a value takes precedence.
 *
 * Text is trimmed and loses NULs; an array is deduplicated and joined with ", ".
 * A number is rounded for its column. Empty text, a non-number in a numeric
 * column and, except for coordinates, zero or less leave the cell blank.
 */
export function fillBlanks(metadata, values) {
  for (const key of Object.keys(values)) {
    const value = values[key];
    if (value === undefined || value === null || metadata[key] !== undefined) {
      continue;
    }
    const column = getColumn(key);
    const normalized = column.isNumeric
      ? normalizeNumber(value, column)
      : normalizeText(value);
    if (normalized !== null) {
      metadata[key] = normalized;
    }
  }
}

/**
 * Resolves to the result of `parse`, or to undefined if it throws, so that one
 * damaged block does not lose the others. A file system error or a cancellation
 * is not lost here: the range reader keeps it for `readMetadata`.
 */
export async function tryParse(parse) {
  try {
    return await parse();
  } catch {
    return undefined;
  }
}
