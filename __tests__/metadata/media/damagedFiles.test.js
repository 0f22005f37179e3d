import fc from 'fast-check';
import { getColumn } from '../../../src/catalogue/columns';
import {
  measureRead,
  readFixture,
} from '../../../test/fixtures/image/readFixture';
import { MEDIA_SAMPLES } from '../../../test/fixtures/media/samples';
import { PDF_SAMPLES } from '../../../test/fixtures/pdf/samples';

const SAMPLES = Object.entries({ ...MEDIA_SAMPLES, ...PDF_SAMPLES });
const FUZZ_OPTIONS = {
  seed: 3,
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 20),
};
// Cells that do not depend on how much of the stream or of the revisions is left.
const INVARIANT_KEYS = [
  'album',
  'authors',
  'documentVersion',
  'pageCount',
  'pixelHeight',
  'pixelWidth',
  'audioSampleRate',
  'audioChannelCount',
];
// Extreme lengths, counts and offsets, in binary and as PDF text.
const EXTREME_VALUES = [
  '\0\0\0\0',
  '\0\0\0\x01',
  '\x7f\xff\xff\xff',
  '\xff\xff\xff\xff',
  ' 9999999999 ',
  ' -1 ',
  ' 1 0 R ',
];

const replacementArbitrary = fc.oneof(
  fc.constantFrom(...EXTREME_VALUES).map(text => Buffer.from(text, 'latin1')),
  fc.uint8Array({ minLength: 1, maxLength: 16 }),
);

function hasColumnType([key, value]) {
  return getColumn(key).isNumeric
    ? Number.isFinite(value)
    : typeof value === 'string' && value !== '';
}

describe.each(SAMPLES)('%s', (name, { bytes }) => {
  const offsetArbitrary = fc.noBias(fc.nat(bytes.length - 1));

  test('gives the same cells or blanks when truncated', async () => {
    const intact = await readFixture(bytes, name);
    const property = fc.asyncProperty(offsetArbitrary, async length => {
      const metadata = await readFixture(bytes.subarray(0, length), name);
      const changedKeys = INVARIANT_KEYS.filter(
        key => key in metadata && metadata[key] !== intact[key],
      );
      expect(changedKeys).toEqual([]);
    });
    await fc.assert(property, FUZZ_OPTIONS);
  });

  test('gives typed cells from one pass over the file when mutated', async () => {
    const mutationsArbitrary = fc.array(
      fc.tuple(offsetArbitrary, replacementArbitrary),
      { minLength: 1, maxLength: 8 },
    );
    const property = fc.asyncProperty(mutationsArbitrary, async mutations => {
      const mutated = Buffer.from(bytes);
      for (const [offset, replacement] of mutations) {
        mutated.set(replacement.subarray(0, bytes.length - offset), offset);
      }
      const { metadata, byteCount } = await measureRead(mutated, name);
      expect(
        Object.entries(metadata).filter(cell => !hasColumnType(cell)),
      ).toEqual([]);
      expect(byteCount).toBeLessThanOrEqual(bytes.length);
    });
    await fc.assert(property, FUZZ_OPTIONS);
  });
});

test('a Matroska file that ends inside a track gives no default values', async () => {
  const { bytes } = MEDIA_SAMPLES['h264.mkv'];
  const truncated = bytes.subarray(0, bytes.indexOf('A_AAC') + 10);
  expect(await readFixture(truncated)).not.toHaveProperty('audioSampleRate');
});

test('a Matroska file that ends inside its application name leaves it blank', async () => {
  const { bytes } = MEDIA_SAMPLES['h264.mkv'];
  const truncated = bytes.subarray(
    0,
    bytes.indexOf('WA\x8dLavf', 0, 'latin1') + 5,
  );
  expect(await readFixture(truncated)).toEqual({});
});
