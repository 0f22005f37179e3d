import fs from 'node:fs';
import {
  CHANGES_BY_CONDITION,
  UNREADABLE_SAMPLE_NAMES,
} from '../../dev/fakes/sampleChanges';
import { createVolume, getBaseName } from '../../dev/fakes/volume';
import { prepareSampleLibrary } from '../../dev/sample-library/sampleLibrary';

const GENERATION_TIMEOUT_MS = 180000;

let manifest;

beforeAll(async () => {
  const { manifestPath } = await prepareSampleLibrary();
  manifest = JSON.parse(fs.readFileSync(manifestPath, 'utf8'));
}, GENERATION_TIMEOUT_MS);

function createChangedVolume(conditionName) {
  const volume = createVolume();
  manifest.forEach(record => volume.setNode(record.path, record));
  CHANGES_BY_CONDITION[conditionName](volume);
  return volume;
}

test('every unreadable sample name exists', () => {
  expect(manifest.map(record => getBaseName(record.path))).toEqual(
    expect.arrayContaining(UNREADABLE_SAMPLE_NAMES),
  );
});

test.each([
  ['hasManyFiles', 'Archive', 50001],
  ['hasManyImages', 'Time-lapse', 2100],
  ['hasAddedFiles', 'Pictures/Lisbon', 15],
  ['hasDeletedFiles', 'Pictures/Lisbon', 12],
])('with %s, %s has %i children', (conditionName, path, expectedCount) => {
  const volume = createChangedVolume(conditionName);
  expect(volume.getChildPaths(path)).toHaveLength(expectedCount);
});

test.each([
  ['hasModifiedFiles', 2],
  ['hasDeletedFiles', 2],
  ['hasCorruptFile', 1],
])('%s affects %i existing files', (conditionName, expectedCount) => {
  const volume = createChangedVolume(conditionName);
  expect(
    manifest.filter(record => volume.getNode(record.path) !== record),
  ).toHaveLength(expectedCount);
});
