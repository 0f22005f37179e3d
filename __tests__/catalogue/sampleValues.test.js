import { findSampleValues } from '../../src/catalogue/sampleValues';
import {
  createScannedEntry,
  createContent,
} from '../../test/catalogueFixtures';

const ENTRIES = [
  createScannedEntry('Music/'),
  createScannedEntry('a.mp3', { sizeBytes: 0, metadata: { title: 'First' } }),
  createScannedEntry('b.jpg', {
    metadata: { title: 'Second', pixelWidth: 4, pixelHeight: 3 },
  }),
];

const findSamples = changes =>
  findSampleValues(createContent(ENTRIES, changes));

test('finds the first value of each column that has one', () => {
  expect(findSamples()).toEqual({
    name: 'Music',
    relativePath: 'Music',
    kind: 'Folder',
    sizeBytes: 0,
    title: 'First',
    pixelWidth: 4,
    pixelHeight: 3,
    dimensions: '4 × 3',
    totalPixels: 12,
  });
});

test('finds a value that only an edit holds', () => {
  expect(findSamples({ edits: { 'b.jpg': { album: 'Live' } } }).album).toBe(
    'Live',
  );
});

test('skips a blanked cell', () => {
  expect(findSamples({ edits: { 'a.mp3': { title: null } } }).title).toBe(
    'Second',
  );
});

test('skips a removed row', () => {
  expect(findSamples({ removedKeys: ['a.mp3'] }).title).toBe('Second');
});
