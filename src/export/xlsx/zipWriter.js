// fflate writes the archive. The per-byte work goes to pako and crc-32, which are
// faster on Hermes, where it takes most of an export's time.
import CRC32 from 'crc-32';
import { deflateSync, Zip } from 'fflate';
import { Deflate } from 'pako';

const DEFLATE_METHOD = 8;
const ZLIB_OK = 0;
const XML_DEFLATE_OPTIONS = { raw: true, level: 2, memLevel: 6 };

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

  /** Returns fflate's `ZipInputFile`, whose `ondata` takes the compressed bytes. */
  function addEntry(filename) {
    const entry = { filename, compression: DEFLATE_METHOD, size: 0, crc: 0 };
    zip.add(entry);
    return entry;
  }

  function updateChecksum(entry, bytes) {
    entry.size += bytes.length;
    entry.crc = CRC32.buf(bytes, entry.crc);
  }

  /** Adds a compressed entry and returns its `writeBytes(bytes, isFinal)`. */
  function openXmlEntry(path) {
    const entry = addEntry(path);
    const deflate = new Deflate(XML_DEFLATE_OPTIONS);
    deflate.onData = bytes => entry.ondata(null, bytes, false);
    deflate.onEnd = status => {
      if (status !== ZLIB_OK) {
        throw new Error(`deflate of path ${path} ended with status ${status}`);
      }
      entry.ondata(null, new Uint8Array(0), true);
    };
    return (bytes, isFinal) => {
      updateChecksum(entry, bytes);
      deflate.push(bytes, isFinal);
    };
  }

  function addImageEntry(path, bytes) {
    const entry = addEntry(path);
    updateChecksum(entry, bytes);
    // Level 0 rather than the stored method: Java's ZipInputStream rejects a
    // stored entry whose size follows its data, as it does in a stream.
    entry.ondata(null, deflateSync(bytes, { level: 0 }), true);
  }

  function finish() {
    return new Promise(resolve => {
      onFinish = resolve;
      zip.end();
    });
  }

  return { openXmlEntry, addImageEntry, finish };
}
