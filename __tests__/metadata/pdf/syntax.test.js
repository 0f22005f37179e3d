import { deflateSync } from 'node:zlib';
import fc from 'fast-check';
import { decodeStream } from '../../../src/metadata/pdf/filters';
import { parseObject } from '../../../src/metadata/pdf/syntax';
import { ErrorCode } from '../../../src/runtime/errors';
import { readFixture } from '../../../test/fixtures/image/readFixture';
import { buildPdf } from '../../../test/fixtures/pdf/builders';

const readTitle = async source =>
  (await readFixture(buildPdf({ 3: `<< /Title ${source} >>` }))).title;

function getErrorCode(operation) {
  try {
    operation();
    return null;
  } catch (error) {
    return error.code;
  }
}

test.each([
  ['balanced parentheses', '(a (b) c)', 'a (b) c'],
  ['escaped delimiters', '(a \\) \\\\ >> b)', 'a ) \\ >> b'],
  ['octal escapes', '(Caf\\351\\0531)', 'Café+1'],
  ['a line continuation', '(long \\\r\ntitle)', 'long title'],
  ['PDFDocEncoding', '(\x8dA\x8e \x84 5\xa0 \x93n \x18)', '“A” — 5€ ﬁn ˘'],
  ['hex digits with spaces and an odd count', '<41 4 2\n5>', 'ABP'],
  ['UTF-16 with a surrogate pair', '<FEFF0041D83DDE00>', 'A😀'],
  ['little-endian UTF-16', '<FFFE4100E900>', 'Aé'],
  ['UTF-8', '<EFBBBF43C3A9>', 'Cé'],
  ['a language escape', '<FEFF001B6672001B0041>', 'A'],
  ['a comment before it', '% (note) >>\n(Title)', 'Title'],
  [
    'more text than the first window',
    `(${'x'.repeat(9000)})`,
    'x'.repeat(9000),
  ],
  ['a value that is not a string', '/Untitled', undefined],
])('decodes a title with %s', async (_feature, source, expected) => {
  expect(await readTitle(source)).toBe(expected);
});

test('parses every kind of object without white space', () => {
  const { value } = parseObject('<</A#20B[1 -.5 2 0 R/C(d)true null]>>', 0);
  expect(value.get('A B')).toEqual([
    1,
    -0.5,
    { objectNumber: 2 },
    'C',
    { byteString: 'd' },
    true,
    null,
  ]);
});

test('refuses nesting past the limit', () => {
  expect(getErrorCode(() => parseObject('['.repeat(100000), 0))).toBe(
    ErrorCode.LIMIT_EXCEEDED,
  );
});

test('either parses arbitrary tokens or reports them as damaged', () => {
  const tokens = '<< >> [ ] ( ) < > \\ / % \n 0 12 R #2 endobj \0 \xff'.split(
    ' ',
  );
  const textArbitrary = fc.string({
    unit: fc.constantFrom(' ', ...tokens),
    maxLength: 30,
    size: 'max',
  });
  const property = fc.property(textArbitrary, text => {
    expect([null, ErrorCode.DATA_CORRUPT]).toContain(
      getErrorCode(() => parseObject(text, 0)),
    );
  });
  fc.assert(property, { seed: 3, numRuns: 5000 });
});

test.each([
  ['None', [0, 15, 40]],
  ['Sub', [1, 15, 25]],
  ['Up', [2, 5, 20]],
  ['Average', [3, 10, 23]],
  ['Paeth', [4, 5, 20]],
])('reverses the PNG predictor %s', (_name, secondRow) => {
  const bytes = deflateSync(Buffer.from([0, 10, 20, ...secondRow]));
  const parameters = new Map([
    ['Predictor', 15],
    ['Columns', 2],
  ]);
  expect([...decodeStream(bytes, 'FlateDecode', parameters)]).toEqual([
    10, 20, 15, 40,
  ]);
});
