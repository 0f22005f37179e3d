// Runs music-metadata over a range reader.
import { parseFromTokenizer } from 'music-metadata';
import { AbstractRandomAccessTokenizer, EndOfStreamError } from 'strtok3';
import { MAX_READ_BYTES } from '../limits';

const PARSE_OPTIONS = {
  duration: true,
  estimateDuration: true,
  // Without this, the artist "AC/DC" becomes two artists.
  id3v23Separator: '',
  maxMemoryAllocation: MAX_READ_BYTES,
  mkvUseIndex: true,
  skipCovers: true,
};
const EMPTY_RESULT = { common: {}, format: {}, native: {}, tracks: [] };

class RangeTokenizer extends AbstractRandomAccessTokenizer {
  constructor(rangeReader, name) {
    super({ maxBufferSize: MAX_READ_BYTES });
    this.rangeReader = rangeReader;
    // The library consults the extension only when the content has no signature.
    this.fileInfo = { size: rangeReader.sizeBytes, path: name };
  }

  async readAt(target, { position, length, mayBeLess }) {
    const bytes = await this.rangeReader.readBytes(position, length);
    if (bytes.length < length && !mayBeLess) {
      throw new EndOfStreamError();
    }
    target.set(bytes);
    return bytes.length;
  }
}

/**
 * Resolves to music-metadata's `{ common, format, native, tracks }`. After an error
 * it resolves to what was parsed before it, with `isComplete` false.
 */
export async function parseMedia(rangeReader, name) {
  let result = EMPTY_RESULT;
  let isComplete = true;
  try {
    result = await parseFromTokenizer(new RangeTokenizer(rangeReader, name), {
      ...PARSE_OPTIONS,
      observer: event => {
        result = event.metadata;
      },
    });
  } catch {
    isComplete = false;
  }
  const { common, format, native, tracks } = result;
  return { common, format, native, tracks, isComplete };
}
