// Runs music-metadata over a range reader.
import { parseFromTokenizer } from 'music-metadata';
import { AbstractRandomAccessTokenizer, EndOfStreamError } from 'strtok3';
import { MAX_READ_BYTES } from '../limits';
import { tryParse } from '../values';

const PARSE_OPTIONS = {
  duration: true,
  estimateDuration: true,
  // Without this, the artist "AC/DC" becomes two artists.
  id3v23Separator: '',
  maxMemoryAllocation: MAX_READ_BYTES,
  mkvUseIndex: true,
  skipCovers: true,
};
const EMPTY_RESULT = {
  common: {},
  format: {},
  native: {},
  quality: { warnings: [] },
  tracks: [],
};

class RangeTokenizer extends AbstractRandomAccessTokenizer {
  constructor(rangeReader, name) {
    super({ maxBufferSize: MAX_READ_BYTES });
    this.rangeReader = rangeReader;
    // The library consults the extension only when the content has no signature.
    this.fileInfo = { size: rangeReader.sizeBytes, path: name };
    // Some of its parsers take a failed read for the end of the file.
    this.hasFailedRead = false;
  }

  async readAt(target, { position, length, mayBeLess }) {
    let bytes;
    try {
      bytes = await this.rangeReader.readBytes(position, length);
    } catch (error) {
      this.hasFailedRead = true;
      throw error;
    }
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
  const tokenizer = new RangeTokenizer(rangeReader, name);
  let partialResult = EMPTY_RESULT;
  const finalResult = await tryParse(() =>
    parseFromTokenizer(tokenizer, {
      ...PARSE_OPTIONS,
      observer: event => {
        partialResult = event.metadata;
      },
    }),
  );
  const { common, format, native, quality, tracks } =
    finalResult ?? partialResult;
  return {
    common,
    format,
    native,
    tracks,
    warningCount: quality.warnings.length,
    isComplete: finalResult !== undefined && !tokenizer.hasFailedRead,
  };
}
