import { composeText } from '../catalogue/foldText';
import { pairFiles } from '../catalogue/pairFiles';
import { forEachInSteps, groupInSteps } from '../runtime/steps';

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
 * that entry and neither side has a second match. Returns a Map from former
 * key to current key.
 */
export function* matchKeys(formerFiles, entries, isNewKey) {
  const renamedKeys = new Map();
  if (formerFiles.length === 0) {
    return renamedKeys;
  }

  const getPath = file => composeText(file.relativePath);
  const entriesByPath = yield* groupInSteps(entries, getPath);
  const formerFilesByEntry = yield* groupInSteps(formerFiles, former => {
    const entry = findOnlyMatch(
      former,
      entriesByPath.get(getPath(former)) ?? [],
    );
    return entry !== undefined && isNewKey(entry.key) ? entry : null;
  });

  yield* forEachInSteps([...formerFilesByEntry.keys()], entry => {
    const matches = formerFilesByEntry.get(entry);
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

/**
 * Adds to `renamedKeys` the picked files that `matchKeys` could not tell apart,
 * because several share a name and a size. The modification time decides first.
 * The rest pair in order, unless `hasAnnotation(key)`: an edit or a removal must
 * not move to a file that may be another one.
 */
export function* matchAmbiguousFiles(
  formerFiles,
  newEntries,
  hasAnnotation,
  renamedKeys,
) {
  const matchedKeys = new Set(renamedKeys.values());
  const createPairingItem = file => ({ file, pairedFile: null });
  const formerItems = formerFiles
    .filter(({ key, sizeBytes }) => sizeBytes !== null && !renamedKeys.has(key))
    .map(createPairingItem);
  const newItems = newEntries
    .filter(({ key }) => !matchedKeys.has(key))
    .map(createPairingItem);
  const getSizeAndName = ({ file }) =>
    `${file.sizeBytes}/${composeText(file.relativePath)}`;

  yield* pairFiles(
    formerItems,
    newItems,
    item =>
      item.file.modifiedAt
        ? `${item.file.modifiedAt}/${getSizeAndName(item)}`
        : null,
    { isUniqueKeyRequired: true },
  );
  yield* pairFiles(
    formerItems.filter(({ file }) => !hasAnnotation(file.key)),
    newItems,
    getSizeAndName,
  );
  for (const { file, pairedFile: pairedItem } of formerItems) {
    if (pairedItem !== null) {
      renamedKeys.set(file.key, pairedItem.file.key);
    }
  }
}
