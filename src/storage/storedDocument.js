// Every stored value is JSON that carries the format version. See docs/storage.md.
import { createError, ErrorCode } from '../runtime/errors';

const FORMAT_VERSION = 1;

export function createCorruptionError(key, detail, cause) {
  return createError(
    ErrorCode.DATA_CORRUPT,
    `value of key ${key} is corrupt: ${detail}`,
    cause,
  );
}

/** Returns `decode()`, and reports any exception in it as DATA_CORRUPT. */
export function decodeOrThrow(key, decode) {
  try {
    return decode();
  } catch (error) {
    throw createCorruptionError(key, error.message, error);
  }
}

export function serializeDocument(fields) {
  return JSON.stringify({ version: FORMAT_VERSION, ...fields });
}

/** Parses `text`, checks its version and returns `decodeFields(fields)`. */
export function parseDocument(key, text, decodeFields) {
  const fields = decodeOrThrow(key, () => JSON.parse(text));
  if (!Number.isInteger(fields?.version)) {
    throw createCorruptionError(key, 'version is missing');
  }
  if (fields.version !== FORMAT_VERSION) {
    throw createError(
      ErrorCode.UNSUPPORTED_VERSION,
      `value of key ${key} has version ${fields.version}, expected ${FORMAT_VERSION}`,
    );
  }
  return decodeOrThrow(key, () => decodeFields(fields));
}

/** Returns undefined if `key` is not stored. */
export function readDocument(store, key, decodeFields) {
  const text = store.getString(key);
  return text === undefined
    ? undefined
    : parseDocument(key, text, decodeFields);
}

export function writeDocument(store, key, fields) {
  store.setString(key, serializeDocument(fields));
}

export function requireArray(value, fieldName) {
  if (!Array.isArray(value)) {
    throw new TypeError(`${fieldName} is not an array`);
  }
  return value;
}
