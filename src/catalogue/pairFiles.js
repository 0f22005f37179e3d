import { filterInSteps, forEachInSteps, groupInSteps } from '../runtime/steps';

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
  const unpairedListFiles = yield* findUnpairedFiles(listFiles);
  const unpairedCopyFiles = yield* findUnpairedFiles(copyFiles);
  const listGroups = yield* groupInSteps(unpairedListFiles, getKey);
  const copyGroups = yield* groupInSteps(unpairedCopyFiles, getKey);
  yield* forEachInSteps(Array.from(listGroups.values()), listGroup => {
    const copyGroup = copyGroups.get(getKey(listGroup[0])) ?? [];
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
