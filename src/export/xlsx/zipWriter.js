import { Zip, ZipDeflate } from 'fflate';

const FAST_COMPRESSION = { level: 1, mem: 4 };
// Level 0 keeps the deflate method: streaming readers such as Java's
// ZipInputStream reject a stored entry whose size follows its data.
const NO_COMPRESSION = { level: 0 };

/**
 * Streams a ZIP archive to `writeBytes`. Entries may be open at the same time;
 * fflate holds a later entry's compressed bytes until the earlier ones end.
 */
export function createZipWriter(writeBytes) {
  let onFinish;
  const zip = new Zip((error, bytes, isFinal) => {
    if (error) {
      throw error;
    }
    writeBytes(bytes);
    if (isFinal) {
      onFinish();
    }
  });

  return {
    /** Adds an entry and returns its `writeBytes(bytes, isFinal)`. */
    openEntry(path, { isCompressed = true } = {}) {
      const entry = new ZipDeflate(
        path,
        isCompressed ? FAST_COMPRESSION : NO_COMPRESSION,
      );
      zip.add(entry);
      return (bytes, isFinal) => entry.push(bytes, isFinal);
    },
    finish: () =>
      new Promise(resolve => {
        onFinish = resolve;
        zip.end();
      }),
  };
}
