import { filterInSteps, forEachInSteps } from './steps';

/** Returns a Map from each non-null `getKey(item)` to its items, in order. */
export function* groupItems(items, getKey) {
  const groups = new Map();
  yield* forEachInSteps(items, item => {
    const key = getKey(item);
    if (key !== null) {
      const group = groups.get(key);
      if (group === undefined) {
        groups.set(key, [item]);
      } else {
        group.push(item);
      }
    }
  });
  return groups;
}

export function findUnpairedFiles(files) {
  return filterInSteps(files, file => file.partner === null);
}

/**
 * Sets `partner` on the unpaired files of both sides that have an equal,
 * non-null `getKey(file)`, one to one and in order. With `isUniqueKeyRequired`,
 * a key that several files of one side share pairs none of them.
 */
export function* pairFiles(
  listFiles,
  copyFiles,
  getKey,
  { isUniqueKeyRequired = false } = {},
) {
  const getUnpairedKey = file => (file.partner === null ? getKey(file) : null);
  const listGroups = yield* groupItems(listFiles, getUnpairedKey);
  const copyGroups = yield* groupItems(copyFiles, getUnpairedKey);
  yield* forEachInSteps(Array.from(listGroups.keys()), key => {
    const listGroup = listGroups.get(key);
    const copyGroup = copyGroups.get(key) ?? [];
    if (isUniqueKeyRequired && (listGroup.length > 1 || copyGroup.length > 1)) {
      return;
    }
    const pairCount = Math.min(listGroup.length, copyGroup.length);
    for (let index = 0; index < pairCount; index++) {
      listGroup[index].partner = copyGroup[index];
      copyGroup[index].partner = listGroup[index];
    }
  });
}
