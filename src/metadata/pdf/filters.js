import { inflateZlib } from '../inflate';
import { createSyntaxError } from './syntax';

const FIRST_PNG_PREDICTOR = 10;
const PngFilter = { SUB: 1, UP: 2, AVERAGE: 3, PAETH: 4 };

function predictByte(filterType, left, above, aboveLeft) {
  switch (filterType) {
    case PngFilter.SUB:
      return left;
    case PngFilter.UP:
      return above;
    case PngFilter.AVERAGE:
      return (left + above) >> 1;
    case PngFilter.PAETH: {
      const leftDistance = Math.abs(above - aboveLeft);
      const aboveDistance = Math.abs(left - aboveLeft);
      const aboveLeftDistance = Math.abs(left + above - 2 * aboveLeft);
      if (leftDistance <= Math.min(aboveDistance, aboveLeftDistance)) {
        return left;
      }
      return aboveDistance <= aboveLeftDistance ? above : aboveLeft;
    }
    default:
      return 0;
  }
}

/** Reverses PNG prediction with one byte per sample, as cross-reference streams use it. */
function reversePngPrediction(bytes, columnCount) {
  if (!(Number.isInteger(columnCount) && columnCount > 0)) {
    throw createSyntaxError(`invalid Columns ${columnCount}`);
  }
  const rowCount = Math.floor(bytes.length / (columnCount + 1));
  const output = new Uint8Array(rowCount * columnCount);
  let inputIndex = 0;
  let outputIndex = 0;
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const filterType = bytes[inputIndex++];
    let left = 0;
    let aboveLeft = 0;
    for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
      const above = rowIndex === 0 ? 0 : output[outputIndex - columnCount];
      const prediction = predictByte(filterType, left, above, aboveLeft);
      left = (bytes[inputIndex++] + prediction) & 0xff;
      output[outputIndex++] = left;
      aboveLeft = above;
    }
  }
  return output;
}

/** Decodes stream data. Structure and XMP streams are stored plain or with FlateDecode. */
export function decodeStream(bytes, filter, decodeParameters) {
  // The security handler applies the Crypt filter.
  const filterNames = [filter ?? []].flat().filter(name => name !== 'Crypt');
  if (filterNames.length === 0) {
    return bytes;
  }
  if (filterNames.length > 1 || filterNames[0] !== 'FlateDecode') {
    throw createSyntaxError(`unsupported Filter ${filterNames}`);
  }
  const inflatedBytes = inflateZlib(bytes);
  const parameters = [decodeParameters].flat().pop();
  return parameters instanceof Map &&
    parameters.get('Predictor') >= FIRST_PNG_PREDICTOR
    ? reversePngPrediction(inflatedBytes, parameters.get('Columns') ?? 1)
    : inflatedBytes;
}
