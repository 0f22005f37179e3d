export function createDataView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Returns the big-endian unsigned integer that continues `initialValue` with `bytes`. */
export function parseUnsigned(bytes, initialValue = 0) {
  return bytes.reduce((value, byte) => value * 256 + byte, initialValue);
}

export function getUint64(view, offset, isLittleEndian) {
  const first = view.getUint32(offset, isLittleEndian);
  const second = view.getUint32(offset + 4, isLittleEndian);
  return isLittleEndian ? second * 2 ** 32 + first : first * 2 ** 32 + second;
}

/** Returns one character per byte in [start, end), for signatures and ISO 8859-1 text. */
export function decodeLatin1(bytes, start = 0, end = bytes.length) {
  const CHUNK_LENGTH = 8192;
  const limit = Math.min(end, bytes.length);
  let text = '';
  for (let offset = start; offset < limit; offset += CHUNK_LENGTH) {
    const chunk = bytes.subarray(
      offset,
      Math.min(offset + CHUNK_LENGTH, limit),
    );
    text += String.fromCharCode.apply(null, chunk);
  }
  return text;
}

export function concatenateBytes(chunks) {
  if (chunks.length === 1) {
    return chunks[0];
  }
  const bytes = new Uint8Array(
    chunks.reduce((total, chunk) => total + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function decodeUtf8(bytes) {
  return new TextDecoder().decode(bytes);
}

export function decodeUtf16(bytes, isLittleEndian) {
  return new TextDecoder(isLittleEndian ? 'utf-16le' : 'utf-16be').decode(
    bytes,
  );
}

/** Decodes a field that some programs write as UTF-8 and others as ISO 8859-1. */
export function decodeUntaggedText(bytes) {
  const text = decodeUtf8(bytes);
  return text.includes('\ufffd') ? decodeLatin1(bytes) : text;
}
