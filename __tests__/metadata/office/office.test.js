import { MAX_INFLATED_BYTES } from '../../../src/metadata/limits';
import { joinBytes } from '../../../test/fixtures/image/binary';
import {
  measureSparseRead,
  readFixture,
} from '../../../test/fixtures/image/readFixture';
import {
  buildOpenXml,
  buildZip,
  buildZip64Tail,
  formatCoreProperties,
  OFFICE_SAMPLES,
} from '../../../test/fixtures/office/documents';

const TITLE_PART = formatCoreProperties('<dc:title>Found</dc:title>');
const APPLICATION = '<Application>Writer</Application>';

test('counts the slides when the Slides property is stale', async () => {
  const bytes = buildOpenXml({
    app: '<Slides>9</Slides>',
    parts: { 'ppt/slides/slide1.xml': '<sld/>' },
  });
  expect(await readFixture(bytes)).toEqual({ pageCount: 1 });
});

test('finds core properties through the package relationships', async () => {
  const bytes = buildZip({
    '[Content_Types].xml': '<Types/>',
    '_rels/.rels':
      '<Relationships><Relationship Target="/package/Core.psmdcp" Type="http://schemas.openxmlformats.org/package/2006/relationships/metadata/core-properties"/></Relationships>',
    'package/Core.psmdcp': TITLE_PART,
  });
  expect(await readFixture(bytes)).toEqual({ title: 'Found' });
});

test.each(['utf8', 'utf16le'])(
  'reads a part in %s with a byte order mark',
  async encoding => {
    const parts = {
      'docProps/core.xml': Buffer.from(`\ufeff${TITLE_PART}`, encoding),
    };
    expect(await readFixture(buildOpenXml({ parts }))).toEqual({
      title: 'Found',
    });
  },
);

test.each([
  ['is damaged', '<a><b></a>'],
  ['inflates past the limit', TITLE_PART + ' '.repeat(MAX_INFLATED_BYTES)],
])('keeps the other part when one %s', async (_, content) => {
  const bytes = buildOpenXml({
    app: APPLICATION,
    parts: { 'docProps/core.xml': content },
  });
  expect(await readFixture(bytes)).toEqual({ creatorApplication: 'Writer' });
});

test('does not expand declared entities', async () => {
  const content =
    '<!DOCTYPE a [<!ENTITY e "expanded">]><a><title>&e;</title></a>';
  const metadata = await readFixture(
    buildOpenXml({ parts: { 'docProps/core.xml': content } }),
  );
  expect(metadata.title).toBe('&e;');
});

test('reads a document whose first entry is not an Office part', async () => {
  const bytes = buildZip({
    'customXml/item1.xml': '<a/>',
    '[Content_Types].xml': '<Types/>',
    'docProps/core.xml': TITLE_PART,
  });
  expect(await readFixture(bytes, 'report.docx')).toEqual({ title: 'Found' });
});

test('reads an archive that ends in a long comment', async () => {
  const { bytes, expected } = OFFICE_SAMPLES['report.odt'];
  const commented = joinBytes(
    bytes.subarray(0, -2),
    0,
    0x80,
    ' '.repeat(0x8000),
  );
  expect(await readFixture(commented)).toEqual(expected);
});

test('reads a ZIP64 document past 4 GB in two reads', async () => {
  const offset = 2 ** 32 + 100;
  const tail = buildZip64Tail(
    { '[Content_Types].xml': '<Types/>', 'docProps/core.xml': TITLE_PART },
    offset,
  );
  const parts = [
    [0, joinBytes('PK\x03\x04')],
    [offset, tail],
  ];
  expect(
    await measureSparseRead(parts, offset + tail.length, 'talk.pptx'),
  ).toEqual({
    metadata: { title: 'Found' },
    readCount: 2,
    byteCount: 32 * 1024,
  });
});

test('does not read the directory of an ordinary archive', async () => {
  const parts = [[0, buildZip({ 'photos/a.jpg': 'a' })]];
  expect(await measureSparseRead(parts, 2 ** 30, 'backup.zip')).toEqual({
    metadata: {},
    readCount: 1,
    byteCount: 16 * 1024,
  });
});
