import { filterInSteps, forEachInSteps, groupInSteps } from '../runtime/steps';

export function findUnpairedFiles(files) {
  return filterInSteps(files, file => file.pairedFile === null);
}

/**
 * Sets `pairedFile` on the unpaired files of both sides that have an equal,
 * non-null `getKey(file)`, one to one and in order. With `isUniqueKeyRequired`,
 * a key that several files of one side share pairs none of them.
 */
export function* pairFiles(
  catalogueFiles,
  copyFiles,
  getKey,
  { isUniqueKeyRequired = false } = {},
) {
  const unpairedCatalogueFiles = yield* findUnpairedFiles(catalogueFiles);
  const unpairedCopyFiles = yield* findUnpairedFiles(copyFiles);
  const catalogueGroups = yield* groupInSteps(unpairedCatalogueFiles, getKey);
  const copyGroups = yield* groupInSteps(unpairedCopyFiles, getKey);
  yield* forEachInSteps(
    Array.from(catalogueGroups.values()),
    catalogueGroup => {
      const copyGroup = copyGroups.get(getKey(catalogueGroup[0])) ?? [];
      if (
        isUniqueKeyRequired &&
        (catalogueGroup.length > 1 || copyGroup.length > 1)
      ) {
        return;
      }
      const pairCount = Math.min(catalogueGroup.length, copyGroup.length);
      for (let index = 0; index < pairCount; index++) {
        catalogueGroup[index].pairedFile = copyGroup[index];
        copyGroup[index].pairedFile = catalogueGroup[index];
      }
    },
  );
}
