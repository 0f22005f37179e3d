import { findDescendantBox, listBoxes } from './boxes';

// music-metadata decodes each of these in one blocking step, and no column needs
// them: chunk offsets, the sample-to-chunk map and sample times.
const UNUSED_TABLE_TYPES = ['stco', 'co64', 'stsc', 'stts'];
// A smaller table stays, since it gives the frame rate that tells video from chapter pictures.
const MAX_KEPT_TABLE_BYTES = 8 * 1024;
const FREE_BOX_TYPE = new TextEncoder().encode('free');

export function findSampleTable(rangeReader, trackBox) {
  return findDescendantBox(rangeReader, trackBox, ['mdia', 'minf', 'stbl']);
}

const isLargeUnusedTable = ({ type, start, end }) =>
  UNUSED_TABLE_TYPES.includes(type) && end - start > MAX_KEPT_TABLE_BYTES;

/** Resolves to the parts, for `joinRanges`, of `box` with its large unused tables retyped as free space. */
export async function omitUnusedTables(rangeReader, box) {
  const isLargeTrack =
    box.type === 'trak' && box.end - box.start > MAX_KEPT_TABLE_BYTES;
  const sampleTable = isLargeTrack && (await findSampleTable(rangeReader, box));
  const tables = sampleTable ? await listBoxes(rangeReader, sampleTable) : [];
  const parts = [];
  let { start } = box;
  for (const table of tables.filter(isLargeUnusedTable)) {
    parts.push({ start, end: table.start + 4 }, FREE_BOX_TYPE);
    start = table.start + 8;
  }
  return [...parts, { start, end: box.end }];
}
