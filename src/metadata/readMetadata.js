import { measureFileSize } from './fileSize';
import { detectFormat, SIGNATURE_BYTES } from './formats';
import { createRangeReader } from './rangeReader';
import { tryParse } from './values';

/** Each reader and its libraries are evaluated on first use, not at start-up. */
function loadReader(format) {
  switch (format) {
    case 'media':
      return require('./media/readMediaMetadata').readMediaMetadata;
    case 'pdf':
      return require('./pdf/readPdfMetadata').readPdfMetadata;
    case 'office':
      return require('./office/readOfficeMetadata').readOfficeMetadata;
    default:
      return require('./image/readImageMetadata').readImageMetadata;
  }
}

/**
 * Resolves to the known metadata of a file, by column key. Damaged content and
 * exceeded limits give blanks; only a file system error or a cancellation rejects.
 * `sizeBytes` is null when unknown.
 */
export async function readMetadata({
  fileSystem,
  uri,
  name,
  sizeBytes,
  signal,
}) {
  const rangeReader = createRangeReader({
    fileSystem,
    uri,
    signal,
    // Measuring also opens an empty file, which shows whether it is readable.
    sizeBytes:
      sizeBytes || (await measureFileSize({ fileSystem, uri, signal })),
  });
  const leadingBytes = await rangeReader.readBytes(0, SIGNATURE_BYTES);
  const format = leadingBytes.length > 0 && detectFormat(leadingBytes, name);
  const metadata = {};
  if (format) {
    const readFormat = loadReader(format);
    await tryParse(() => readFormat(rangeReader, metadata, { name, format }));
  }
  rangeReader.throwIfFailed();
  return metadata;
}
