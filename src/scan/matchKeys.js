import { composeText } from '../catalogue/foldText';
import { forEachInTimeSlices } from './iteration';

function findOnlyMatch(former, candidates) {
  const sameFile = candidates.find(candidate => candidate.uri === former.uri);
  if (sameFile !== undefined) {
    return sameFile;
  }
  const matches = candidates.filter(
    candidate =>
      former.sizeBytes === null || former.sizeBytes === candidate.sizeBytes,
  );
  return matches.length === 1 ? matches[0] : undefined;
}

/**
 * Finds the files that came back under another key. A former file is
 * `{ key, uri, relativePath, sizeBytes }`, where a null `sizeBytes` matches any
 * size. It is paired with an entry of equal path in NFC, if `isNewKey` accepts
 * that entry and neither side has a second match. Resolves to a Map from former
 * key to current key.
 */
export async function matchKeys(formerFiles, entries, isNewKey) {
  const renamedKeys = new Map();
  if (formerFiles.length === 0) {
    return renamedKeys;
  }

  const entriesByPath = new Map();
  await forEachInTimeSlices(entries, entry => {
    const path = composeText(entry.relativePath);
    if (!entriesByPath.has(path)) {
      entriesByPath.set(path, []);
    }
    entriesByPath.get(path).push(entry);
  });

  const formerFilesByEntry = new Map();
  await forEachInTimeSlices(formerFiles, former => {
    const candidates = entriesByPath.get(composeText(former.relativePath));
    const entry = candidates && findOnlyMatch(former, candidates);
    if (entry !== undefined && isNewKey(entry.key)) {
      const rivals = formerFilesByEntry.get(entry) ?? [];
      formerFilesByEntry.set(entry, [...rivals, former]);
    }
  });

  await forEachInTimeSlices([...formerFilesByEntry], ([entry, matches]) => {
    const former =
      matches.length === 1
        ? matches[0]
        : matches.find(match => match.uri === entry.uri);
    if (former !== undefined) {
      renamedKeys.set(former.key, entry.key);
    }
  });
  return renamedKeys;
}
