import fs from 'node:fs';
import os from 'node:os';
import nodePath from 'node:path';
import {
  CHANGES_BY_CONDITION,
  UNREADABLE_SAMPLE_NAMES,
} from '../../dev/fakes/sampleChanges';
import { createVolume, getBaseName } from '../../dev/fakes/volume';
import { writeLibrary } from '../../dev/sample-library/writeLibrary';

const GENERATION_TIMEOUT_MS = 180000;
const MEDIA_DIRECTORY = nodePath.join(
  __dirname,
  '../../dev/sample-library/media',
);

let manifest;

beforeAll(async () => {
  const outputDirectory = fs.mkdtempSync(
    nodePath.join(os.tmpdir(), 'filetally-'),
  );
  await writeLibrary(outputDirectory, MEDIA_DIRECTORY);
  manifest = JSON.parse(
    fs.readFileSync(nodePath.join(outputDirectory, 'manifest.json'), 'utf8'),
  );
  fs.rmSync(outputDirectory, { recursive: true });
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
