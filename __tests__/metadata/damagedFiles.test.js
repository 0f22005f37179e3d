import fc from 'fast-check';
import { getColumn } from '../../src/catalogue/columns';
import { joinBytes } from '../../test/fixtures/image/binary';
import { readFixture } from '../../test/fixtures/image/readFixture';
import { IMAGE_SAMPLES } from '../../test/fixtures/image/samples';
import { OFFICE_SAMPLES } from '../../test/fixtures/office/documents';

const SAMPLES = Object.entries({ ...IMAGE_SAMPLES, ...OFFICE_SAMPLES });
const SEED = 3;
const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 150);
const SIGNATURE_BYTES = 32;

// Runs of 0x00 and 0xff make the extreme counts, lengths and offsets that random bytes rarely do.
const patchArbitrary = fc.oneof(
  fc.uint8Array({ minLength: 1, maxLength: 4 }),
  fc
    .tuple(fc.integer({ min: 1, max: 8 }), fc.constantFrom(0, 0xff))
    .map(([length, byte]) => Buffer.alloc(length, byte)),
);

function listInvalidCells(metadata) {
  return Object.entries(metadata).filter(([key, value]) =>
    getColumn(key).isNumeric
      ? !Number.isFinite(value)
      : typeof value !== 'string' ||
        value === '' ||
        value !== value.trim() ||
        value.includes('\0'),
  );
}

describe.each(SAMPLES)('%s', (name, { bytes, expected }) => {
  test('gives only correct cells when truncated', async () => {
    const property = fc.asyncProperty(fc.nat(bytes.length), async length => {
      const { capturedAt, ...cells } = await readFixture(
        bytes.subarray(0, length),
        name,
      );
      expect(expected).toMatchObject(cells);
      // The UTC offset is a separate field, which can be lost alone.
      expect([
        undefined,
        expected.capturedAt,
        expected.capturedAt?.slice(0, 19),
      ]).toContain(capturedAt);
    });
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  });

  test('gives only valid cells when mutated', async () => {
    const patchesArbitrary = fc.array(
      fc.tuple(fc.nat(bytes.length - 1), patchArbitrary),
      { minLength: 1, maxLength: 6 },
    );
    const property = fc.asyncProperty(patchesArbitrary, async patches => {
      const mutated = Buffer.from(bytes);
      patches.forEach(([offset, patch]) =>
        Buffer.from(patch).copy(mutated, offset),
      );
      expect(listInvalidCells(await readFixture(mutated, name))).toEqual([]);
    });
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  });

  test('gives only valid cells when random bytes follow a valid start', async () => {
    const property = fc.asyncProperty(
      fc.integer({ min: SIGNATURE_BYTES, max: bytes.length }),
      fc.uint8Array({ maxLength: 500, size: 'max' }),
      async (length, randomBytes) => {
        const metadata = await readFixture(
          joinBytes(bytes.subarray(0, length), randomBytes),
          name,
        );
        expect(listInvalidCells(metadata)).toEqual([]);
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  });
});

test('a JPEG cut off after its EXIF keeps the EXIF values', async () => {
  const { bytes, expected } = IMAGE_SAMPLES['photo.jpg'];
  const metadata = await readFixture(
    bytes.subarray(0, bytes.indexOf('<x:xmpmeta')),
  );
  expect(metadata).toMatchObject({
    cameraMake: 'Acme',
    capturedAt: expected.capturedAt,
  });
});
