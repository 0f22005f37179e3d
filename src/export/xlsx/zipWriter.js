import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { Deflate } from 'pako';

const DEFLATE_METHOD = 8;
const ZLIB_OK = 0;
const XML_COMPRESSION_LEVEL = 2;

/**
 * Compresses with pako, whose fast levels skip the inside of a match. On Hermes
 * that makes it faster than fflate for repetitive XML.
 */
function createXmlEntry(path) {
  const entry = new ZipPassThrough(path);
  const deflate = new Deflate({ level: XML_COMPRESSION_LEVEL, raw: true });
  deflate.onData = bytes => entry.ondata(null, bytes, false);
  deflate.onEnd = status => {
    if (status !== ZLIB_OK) {
      throw new Error(`deflate of path ${path} ended with status ${status}`);
    }
    entry.ondata(null, new Uint8Array(0), true);
  };
  entry.compression = DEFLATE_METHOD;
  entry.process = (bytes, isFinal) => deflate.push(bytes, isFinal);
  return entry;
}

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
    /** Adds a compressed entry and returns its `writeBytes(bytes, isFinal)`. */
    openXmlEntry(path) {
      const entry = createXmlEntry(path);
      zip.add(entry);
      return (bytes, isFinal) => entry.push(bytes, isFinal);
    },
    addImageEntry(path, bytes) {
      // Level 0 rather than the stored method: Java's ZipInputStream rejects a
      // stored entry whose size follows its data, as it does in a stream.
      const entry = new ZipDeflate(path, { level: 0 });
      zip.add(entry);
      entry.push(bytes, true);
    },
    finish: () =>
      new Promise(resolve => {
        onFinish = resolve;
        zip.end();
      }),
  };
}
