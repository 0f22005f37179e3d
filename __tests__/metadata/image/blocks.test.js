import { MAX_XML_LENGTH } from '../../../src/metadata/limits';
import { encodeUtf16Be, joinBytes } from '../../../test/fixtures/image/binary';
import {
  buildIccProfile,
  buildIptc,
  buildXmp,
  buildXmpTitle,
  formatXmpList,
} from '../../../test/fixtures/image/blocks';
import { buildJpeg, buildWebp } from '../../../test/fixtures/image/containers';
import { readFixture } from '../../../test/fixtures/image/readFixture';
import { buildTiff } from '../../../test/fixtures/image/tiff';

const readBlocks = blocks => readFixture(buildJpeg(blocks));
const readXmp = xmp => readFixture(buildWebp([['XMP ', xmp]]));

describe('several blocks', () => {
  const exif = buildTiff({ Artist: 'EXIF author', Make: 'Acme' });
  const xmp = buildXmp(
    formatXmpList('dc:creator', 'Seq', ['XMP author']),
    'aux:Lens="Prime"',
  );
  const iptc = buildIptc([
    ['author', 'IPTC author'],
    ['keyword', 'sea'],
  ]);
  const icc = buildIccProfile('sRGB');

  test('EXIF precedes XMP', async () => {
    expect((await readBlocks({ exif, xmp, iptc })).authors).toBe('EXIF author');
  });

  test('XMP precedes IPTC', async () => {
    expect((await readBlocks({ xmp, iptc })).authors).toBe('XMP author');
  });

  test('blank EXIF text does not hide XMP', async () => {
    expect(
      (await readBlocks({ exif: buildTiff({ Artist: '    ' }), xmp })).authors,
    ).toBe('XMP author');
  });

  test.each([
    ['exif', 'cameraMake'],
    ['xmp', 'lensModel'],
    ['iptc', 'tags'],
    ['icc', 'colorProfile'],
  ])('damaged %s loses only %s', async (blockName, columnKey) => {
    const metadata = await readBlocks({
      exif,
      xmp,
      iptc,
      icc,
      [blockName]: Buffer.alloc(200, 0xfe),
    });
    expect(metadata).toEqual(expect.objectContaining({ pixelWidth: 96 }));
    const blankKeys = [
      'cameraMake',
      'lensModel',
      'tags',
      'colorProfile',
    ].filter(key => !(key in metadata));
    expect(blankKeys).toEqual([columnKey]);
  });

  test('a damaged EXIF pointer keeps the first directory', async () => {
    const metadata = await readBlocks({
      exif: buildTiff({ Make: 'Acme', ExifIFD: 999999 }),
    });
    expect(metadata.cameraMake).toBe('Acme');
  });
});

describe('XMP', () => {
  test('gives camera values written as attributes and elements', async () => {
    const xmp = buildXmp(
      formatXmpList('exif:ISOSpeedRatings', 'Seq', [200]) +
        '<exif:Flash exif:Fired="False"/>',
      'tiff:Model="Model 7" aux:SerialNumber="007" exif:FNumber="56/10" exif:DateTimeOriginal="2024-05-17T09:41:03.25Z" ' +
        'exif:GPSLatitude="34,36.222S" exif:GPSLongitude="58,22,53.76W"',
    );
    expect(await readXmp(xmp)).toMatchObject({
      isoSpeed: 200,
      flashStatus: 'Did not fire',
      cameraModel: 'Model 7',
      serialNumber: '007',
      fNumber: 5.6,
      capturedAt: '2024-05-17T09:41:03+00:00',
      latitude: -34.6037,
      longitude: -58.3816,
    });
  });

  test('decodes UTF-8 and entities in keywords', async () => {
    const xmp = buildXmp(
      formatXmpList('dc:subject', 'Bag', ['Café über Ångström', 'R&amp;D']),
    );
    expect((await readXmp(xmp)).tags).toBe('Café über Ångström, R&D');
  });

  test('takes the default language', async () => {
    const xmp = buildXmp(
      '<dc:title><rdf:Alt><rdf:li xml:lang="de">Hafen</rdf:li><rdf:li xml:lang="x-default">Harbour</rdf:li></rdf:Alt></dc:title>',
    );
    expect((await readXmp(xmp)).title).toBe('Harbour');
  });

  test('identifies a property by namespace, not by prefix', async () => {
    const xmp = buildXmp(
      '<a:title xmlns:a="http://purl.org/dc/elements/1.1/">Right</a:title><b:title xmlns:b="urn:other">Wrong</b:title>',
    );
    expect((await readXmp(xmp)).title).toBe('Right');
  });

  test('reads a UTF-16 packet', async () => {
    expect(
      (await readXmp(encodeUtf16Be(buildXmpTitle('Été').toString()))).title,
    ).toBe('Été');
  });

  test('ignores the leftovers of an older, longer packet', async () => {
    const xmp = joinBytes(buildXmpTitle('New'), 'li></rdf:RDF></x:xmpmeta>\0');
    expect((await readXmp(xmp)).title).toBe('New');
  });

  test("reads past megabytes of Photoshop's edit records", async () => {
    const ancestors = formatXmpList(
      'photoshop:DocumentAncestors',
      'Bag',
      Array(50000).fill('xmp.did:0123456789'),
    );
    expect(
      (await readXmp(buildXmp(`${ancestors}<dc:title>Kept</dc:title>`))).title,
    ).toBe('Kept');
  });

  test('skips a packet past the XML limit', async () => {
    expect(
      await readXmp(buildXmpTitle('x'.repeat(MAX_XML_LENGTH))),
    ).not.toHaveProperty('title');
  });

  test('survives deeply nested elements', async () => {
    const xmp = buildXmp(
      `<dc:rights>${'<a>'.repeat(20000)}${'</a>'.repeat(20000)}</dc:rights>`,
    );
    expect((await readXmp(xmp)).pixelWidth).toBe(96);
  });
});

describe('IPTC', () => {
  test.each(['utf8', 'latin1'])('decodes text in %s', async encoding => {
    const iptc = buildIptc(
      [
        ['title', 'Été'],
        ['caption', 'Café'],
        ['copyright', '© Ana'],
      ],
      encoding,
    );
    expect(await readBlocks({ iptc })).toMatchObject({
      title: 'Été',
      imageDescription: 'Café',
      copyright: '© Ana',
    });
  });

  test('combines the date and the time', async () => {
    const iptc = buildIptc([
      ['date', '20240517'],
      ['time', '094103-0500'],
    ]);
    expect((await readBlocks({ iptc })).capturedAt).toBe(
      '2024-05-17T09:41:03-05:00',
    );
  });
});

describe('ICC', () => {
  test('finds a description in a later JPEG segment', async () => {
    const icc = buildIccProfile('Coated FOGRA39', 200000);
    expect((await readBlocks({ icc })).colorProfile).toBe('Coated FOGRA39');
  });

  test('prefers the English description', async () => {
    const icc = buildIccProfile({ deDE: 'Farb-LCD', enUS: 'Color LCD' });
    expect((await readBlocks({ icc })).colorProfile).toBe('Color LCD');
  });
});
