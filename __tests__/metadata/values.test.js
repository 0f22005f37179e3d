import { MAX_TEXT_LENGTH } from '../../src/metadata/limits';
import { fillBlanks } from '../../src/metadata/values';

function normalizeValues(values) {
  const metadata = {};
  fillBlanks(metadata, values);
  return metadata;
}

test('keeps a value that is already set', () => {
  const metadata = { title: 'First' };
  fillBlanks(metadata, { title: 'Second', album: 'Album' });
  expect(metadata).toEqual({ title: 'First', album: 'Album' });
});

test.each([
  ['title', ' Harbour \0\0', 'Harbour'],
  ['tags', ['sea', ' ', 'sky', 'sea '], 'sea, sky'],
  ['isoSpeed', 99.6, 100],
  ['fNumber', 1.7999999, 1.8],
  ['latitude', -34.60370004, -34.6037],
  ['longitude', -0.0000001, 0],
])('normalizes %s %j to %j', (key, value, expected) => {
  expect(normalizeValues({ [key]: value })).toEqual({ [key]: expected });
});

test.each([
  ['title', ' \0'],
  ['title', {}],
  ['tags', []],
  ['pageCount', 0],
  ['pageCount', '3'],
  ['pixelWidth', -5],
  ['fNumber', NaN],
  ['focalLength', Infinity],
])('leaves %s blank for %p', (key, value) => {
  expect(normalizeValues({ [key]: value })).toStrictEqual({});
});

test('cuts text at the length limit', () => {
  const { comments } = normalizeValues({
    comments: 'x'.repeat(MAX_TEXT_LENGTH + 1),
  });
  expect(comments).toHaveLength(MAX_TEXT_LENGTH);
});
