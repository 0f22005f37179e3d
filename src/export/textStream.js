// Compressing this much takes about a third of a time slice on Hermes.
export const BATCH_LENGTH = 16 * 1024;

/**
 * Collects text and passes it to `writeBytes(bytes, isFinal)` in UTF-8 batches.
 * A batch ends only between `writeText` calls, so it never splits a surrogate
 * pair. A lone surrogate becomes U+FFFD.
 */
export function createTextStream(writeBytes) {
  const encoder = new TextEncoder();
  let batch = '';
  return {
    writeText(text) {
      batch += text;
      if (batch.length >= BATCH_LENGTH) {
        writeBytes(encoder.encode(batch), false);
        batch = '';
      }
    },
    end() {
      writeBytes(encoder.encode(batch), true);
    },
  };
}
