const MEBIBYTE = 1024 * 1024;

/** Limits per file. Reading stops at a limit and keeps the values found so far. */
export const MAX_READ_BYTES = 32 * MEBIBYTE;
export const MAX_READ_COUNT = 512;
/** Excludes time spent waiting for the file system, so a slow drive loses no values. */
export const MAX_PARSE_MS = 10000;

/** Limits per metadata block. A block past a limit is skipped. */
export const MAX_BLOCK_BYTES = 4 * MEBIBYTE;
export const MAX_INFLATED_BYTES = 8 * MEBIBYTE;
export const MAX_NESTING_DEPTH = 32;

/** Longer text is cut. This is the most that an Excel cell holds. */
export const MAX_TEXT_LENGTH = 32767;
