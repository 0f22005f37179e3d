const MEBIBYTE = 1024 * 1024;

/** Limits per file. Reading stops at a limit and keeps the values found so far. */
export const MAX_READ_BYTES = 32 * MEBIBYTE;
export const MAX_READ_COUNT = 512;
/**
 * About 10 seconds of parsing. Counting slices instead of reading the clock means
 * that a slow drive or a suspended app loses no values.
 */
export const MAX_TIME_SLICE_COUNT = 500;

/** Limits per metadata block. A block past a limit is skipped. */
export const MAX_BLOCK_BYTES = 4 * MEBIBYTE;
export const MAX_INFLATED_BYTES = 8 * MEBIBYTE;
/** In characters. Parsing XML cannot be interrupted, so this bounds a blocking step. */
export const MAX_XML_LENGTH = 512 * 1024;
export const MAX_NESTING_DEPTH = 32;

/** Longer text is cut. This is the most that an Excel cell holds. */
export const MAX_TEXT_LENGTH = 32767;
