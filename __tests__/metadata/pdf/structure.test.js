import { deflateSync } from 'node:zlib';
import { joinBytes } from '../../../test/fixtures/image/binary';
import {
  measureRead,
  measureSparseRead,
  readFixture,
} from '../../../test/fixtures/image/readFixture';
import {
  appendUpdate,
  buildPdf,
  buildRevision,
  buildStream,
  buildStreamRevision,
  buildXrefStream,
  HEADER,
  loadPdf,
  OBJECTS,
  TRAILER,
} from '../../../test/fixtures/pdf/builders';
import { PDF_SAMPLES } from '../../../test/fixtures/pdf/samples';

const EXPECTED = { documentVersion: '1.4', pageCount: 3, title: 'First draft' };
const MEGABYTE = 10 ** 6;

const readPdf = bytes => readFixture(bytes, 'report.pdf');
const replaceText = (bytes, pattern, replacement) =>
  joinBytes(bytes.toString('latin1').replace(pattern, replacement));

function measureSparsePdf(revisionOffset, revision) {
  return measureSparseRead(
    [
      [0, joinBytes(HEADER)],
      [revisionOffset, joinBytes(revision)],
    ],
    revisionOffset + revision.length,
  );
}

test.each(Object.entries(PDF_SAMPLES))(
  'reads every cell of %s',
  async (_name, { bytes, expected }) => {
    expect(await readPdf(bytes)).toEqual(expected);
  },
);

describe('an incremental update', () => {
  test('replaces the page count', async () => {
    const bytes = appendUpdate(buildPdf(), { 2: '<< /Count 2 >>' });
    expect((await readPdf(bytes)).pageCount).toBe(2);
  });

  test('can delete the document information', async () => {
    const bytes = appendUpdate(buildPdf(), { 3: null });
    expect(await readPdf(bytes)).toEqual({
      documentVersion: '1.4',
      pageCount: 3,
    });
  });

  test.each([
    ['1.7', '1.7'],
    ['1.3', '1.4'],
  ])('to version %s gives version %s', async (version, expected) => {
    const catalog = `<< /Version /${version} /Pages 2 0 R >>`;
    const bytes = appendUpdate(buildPdf(), { 1: catalog });
    expect((await readPdf(bytes)).documentVersion).toBe(expected);
  });
});

test('finds the compressed objects of a hybrid file', async () => {
  const base = buildPdf({
    4: buildStream('/Type /ObjStm /N 1 /First 4', '3 0 << /Title (Hybrid) >>'),
    5: buildXrefStream({ 3: [2, 4] }),
  });
  const bytes = appendUpdate(
    base,
    { 3: null },
    `/XRefStm ${base.indexOf('5 0 obj')}`,
  );
  expect((await readPdf(bytes)).title).toBe('Hybrid');
});

test('follows indirect values', async () => {
  const bytes = buildPdf({
    2: '<< /Count 4 0 R >>',
    3: '<< /Title 5 0 R >>',
    4: '3',
    5: '(First draft)',
  });
  expect(await readPdf(bytes)).toEqual(EXPECTED);
});

describe('recovers the values of a file with', () => {
  test.each([
    ['junk before the header', joinBytes('HTTP/1.1 200 OK\n\n', buildPdf())],
    ['padding after the end', joinBytes(buildPdf(), Buffer.alloc(20000))],
    ['19-byte xref entries', buildPdf({}, { entryEnding: '\n' })],
    ['line ends converted to CRLF', replaceText(buildPdf(), /\n/g, '\r\n')],
    ['no startxref', replaceText(buildPdf(), /startxref[^]*/, '')],
    [
      'a Prev entry that loops',
      appendUpdate(buildPdf(), {}, `/Prev ${buildPdf().length}`),
    ],
  ])('%s', async (_defect, bytes) => {
    expect(await readPdf(bytes)).toEqual(EXPECTED);
  });

  test('object streams and a wrong startxref', async () => {
    const { bytes, expected } = PDF_SAMPLES['object-streams.pdf'];
    const damaged = replaceText(bytes, /startxref\n\d+/, 'startxref\n1');
    expect(await readPdf(damaged)).toEqual(expected);
  });
});

test('takes the page count of a partly downloaded file from its linearisation', async () => {
  const bytes = loadPdf('linearized.pdf').subarray(0, 300);
  expect(await readPdf(bytes)).toEqual({
    documentVersion: '1.4',
    pageCount: 3,
  });
});

test('leaves text blank under an unknown security handler', async () => {
  const bytes = buildPdf(
    { 4: '<< /Filter /Adobe.PubSec /V 4 >>' },
    { trailer: `${TRAILER} /Encrypt 4 0 R` },
  );
  expect(await readPdf(bytes)).toEqual({
    documentVersion: '1.4',
    pageCount: 3,
  });
});

test('stops at an object stream that contains its own length', async () => {
  const base = buildPdf({
    4: '<< /Type /ObjStm /N 1 /First 4 /Length 3 0 R >>\nstream\n3 0 5\nendstream',
    5: buildXrefStream({ 3: [2, 4] }),
  });
  const bytes = appendUpdate(
    base,
    { 3: null },
    `/XRefStm ${base.indexOf('5 0 obj')}`,
  );
  expect(await readPdf(bytes)).toEqual({
    documentVersion: '1.4',
    pageCount: 3,
  });
});

test('skips a stream that inflates past the limit', async () => {
  const bytes = buildPdf({
    1: '<< /Pages 2 0 R /Metadata 4 0 R >>',
    3: '<< >>',
    4: buildStream(
      '/Filter /FlateDecode',
      deflateSync(Buffer.alloc(100 * MEGABYTE)),
    ),
  });
  expect(await readPdf(bytes)).toEqual({
    documentVersion: '1.4',
    pageCount: 3,
  });
});

describe('read cost', () => {
  test.each([
    [
      'a 200 MB file with a table',
      200 * MEGABYTE,
      startOffset => buildRevision({ startOffset }),
    ],
    [
      'a 5 GB file with a stream',
      5000 * MEGABYTE,
      startOffset => buildStreamRevision(OBJECTS, startOffset),
    ],
  ])('of %s is two small reads', async (_file, offset, buildText) => {
    expect(await measureSparsePdf(offset, buildText(offset))).toEqual({
      metadata: EXPECTED,
      readCount: 2,
      byteCount: 32 * 1024,
    });
  });

  test('does not follow the length of the cross-reference table', async () => {
    const unusedEntries = `4 500000\n${'0000000000 00000 f \n'.repeat(500000)}`;
    const bytes = replaceText(buildPdf(), 'trailer', `${unusedEntries}trailer`);
    const { metadata, byteCount } = await measureRead(bytes);
    expect(metadata).toEqual(EXPECTED);
    expect(byteCount).toBeLessThan(64 * 1024);
  });

  test('of a 200 MB file without cross-references is bounded', async () => {
    const { metadata, byteCount } = await measureSparsePdf(
      200 * MEGABYTE,
      'end',
    );
    expect(metadata).toEqual({ documentVersion: '1.4' });
    expect(byteCount).toBeLessThan(5 * MEGABYTE);
  });
});
