// Compares a catalogue with a copy. Each entry of either side becomes a file:
// - `entry`, `path` (in NFC), `isCopy` and `isRemoved`.
// - `sha256`: the catalogue's stored hash or one read for this comparison, or null.
// - `failure`: the VerificationReason for which there is no hash, or null.
// - `pairedFile`: the matching file of the other side, or null.
import {
  filterInSteps,
  forEachInSteps,
  mapInSteps,
  runStepsInTimeSlices,
} from '../runtime/steps';
import { isRegularFile } from './entry';
import { composeText } from './foldText';
import { findUnpairedFiles, pairFiles } from './pairFiles';
import { sortByPath } from './pathOrder';
import { VerificationReason } from './verificationReasons';

const UNIQUE = { isUniqueKeyRequired: true };

function getInitialFailure(entry, isCopy) {
  if (entry.isSymbolicLink) {
    return VerificationReason.SYMBOLIC_LINK;
  }
  if (isCopy) {
    return entry.errorCode === null ? null : VerificationReason.COPY_UNREADABLE;
  }
  return entry.isDirectory ? VerificationReason.SOURCE_UNREADABLE : null;
}

/** A directory takes part only if it could not be listed, to report the omission. */
function* createFiles(entries, removedKeys, isCopy) {
  const files = [];
  const removedFiles = [];
  yield* forEachInSteps(entries, entry => {
    if (!entry.isDirectory || entry.errorCode !== null) {
      const isRemoved = removedKeys.has(entry.key);
      (isRemoved ? removedFiles : files).push({
        entry,
        path: composeText(entry.relativePath),
        isCopy,
        isRemoved,
        sha256: isCopy ? null : entry.sha256,
        failure: getInitialFailure(entry, isCopy),
        pairedFile: null,
      });
    }
  });
  // Coming last, a removed entry never takes the match of a remaining one.
  return files.concat(removedFiles);
}

function haveDifferentSizes({ entry: first }, { entry: second }) {
  return (
    first.sizeBytes !== null &&
    second.sizeBytes !== null &&
    first.sizeBytes !== second.sizeBytes
  );
}

const canHaveContent = file => isRegularFile(file.entry);

/** Returns a test of whether a file's size allows it to equal one of `files`. An unknown size allows any. */
function* createSizeTest(files) {
  const sizes = new Set();
  yield* forEachInSteps(files, file => {
    if (canHaveContent(file)) {
      sizes.add(file.entry.sizeBytes);
    }
  });
  return file =>
    canHaveContent(file) &&
    sizes.size > 0 &&
    (file.entry.sizeBytes === null ||
      sizes.has(null) ||
      sizes.has(file.entry.sizeBytes));
}

/** Returns the sequences of files to hash: each pair of equal size, and each unpaired file that may have moved. */
function* planHashing(catalogueFiles, copyFiles) {
  const unpairedCopyFiles = yield* findUnpairedFiles(copyFiles);
  const hasCatalogueFileSize = yield* createSizeTest(
    yield* findUnpairedFiles(catalogueFiles),
  );
  const hasCopyFileSize = yield* createSizeTest(unpairedCopyFiles);
  const sequences = [];

  function addSequence(files) {
    const unhashedFiles = files.filter(file => file.sha256 === null);
    if (unhashedFiles.length > 0 && files.every(file => !file.failure)) {
      sequences.push(unhashedFiles);
    }
  }

  yield* forEachInSteps(catalogueFiles, file => {
    if (file.pairedFile === null) {
      addSequence(hasCopyFileSize(file) ? [file] : []);
    } else if (!file.isRemoved && !haveDifferentSizes(file, file.pairedFile)) {
      addSequence([file, file.pairedFile]);
    }
  });
  yield* forEachInSteps(
    yield* filterInSteps(unpairedCopyFiles, hasCatalogueFileSize),
    file => addSequence([file]),
  );
  return sequences;
}

/** Files that share a path, such as picks of one name, are told apart by content later. */
function* pairByPath(catalogueFiles, copyFiles) {
  yield* pairFiles(catalogueFiles, copyFiles, file => file.entry.key, UNIQUE);
  yield* pairFiles(catalogueFiles, copyFiles, file => file.path, UNIQUE);
}

/** Among files of equal content, the same path is preferred, then the same name. Any left at one path pair last. */
function* pairByContent(catalogueFiles, copyFiles) {
  for (const getLabel of [
    file => file.path,
    file => composeText(file.entry.name),
    () => '',
  ]) {
    yield* pairFiles(catalogueFiles, copyFiles, file =>
      file.sha256 === null ? null : file.sha256 + getLabel(file),
    );
  }
  yield* pairFiles(catalogueFiles, copyFiles, file => file.path);
}

function classifyPair(catalogueFile, copyFile) {
  if (
    canHaveContent(catalogueFile) &&
    canHaveContent(copyFile) &&
    haveDifferentSizes(catalogueFile, copyFile)
  ) {
    return ['changed', VerificationReason.SIZE_DIFFERS];
  }
  if (catalogueFile.sha256 === null || copyFile.sha256 === null) {
    const reason = copyFile.failure ?? catalogueFile.failure;
    return ['unchecked', reason ?? VerificationReason.UNDECIDED];
  }
  if (catalogueFile.sha256 !== copyFile.sha256) {
    return ['changed', VerificationReason.CONTENT_DIFFERS];
  }
  return [catalogueFile.path === copyFile.path ? 'identical' : 'moved', null];
}

/** Returns a function that classifies an unpaired file against the unpaired `otherFiles` of the other side. */
function* createUnpairedClassifier(otherFiles, status, getOmissionReason) {
  const candidates = yield* filterInSteps(otherFiles, file => !file.isRemoved);
  const hasCandidateSize = yield* createSizeTest(candidates);
  const hasUnhashedCandidateSize = yield* createSizeTest(
    yield* filterInSteps(candidates, file => file.sha256 === null),
  );
  return file => {
    const omissionReason = file.entry.isDirectory
      ? file.failure
      : getOmissionReason(file.entry);
    if (omissionReason !== null) {
      return ['unchecked', omissionReason];
    }
    const mayHaveMoved =
      file.sha256 === null
        ? hasCandidateSize(file)
        : hasUnhashedCandidateSize(file);
    return mayHaveMoved
      ? ['unchecked', file.failure ?? VerificationReason.UNDECIDED]
      : [status, null];
  };
}

function createResult([status, reason], catalogueFile, copyFile) {
  return {
    status,
    reason,
    relativePath: (catalogueFile ?? copyFile).entry.relativePath,
    entry: catalogueFile?.entry ?? null,
    copyEntry: copyFile?.entry ?? null,
    sha256: catalogueFile?.sha256 ?? null,
    copySha256: copyFile?.sha256 ?? null,
  };
}

function* createResults(catalogueFiles, copyFiles, options) {
  const unpairedCopyFiles = yield* findUnpairedFiles(copyFiles);
  const classifyCatalogueFile = yield* createUnpairedClassifier(
    unpairedCopyFiles,
    'missing',
    options.getCopyOmissionReason,
  );
  const classifyCopyFile = yield* createUnpairedClassifier(
    yield* findUnpairedFiles(catalogueFiles),
    'new',
    options.getCatalogueOmissionReason,
  );
  const results = [];
  yield* forEachInSteps(catalogueFiles, file => {
    if (!file.isRemoved) {
      const classification = file.pairedFile
        ? classifyPair(file, file.pairedFile)
        : classifyCatalogueFile(file);
      results.push(createResult(classification, file, file.pairedFile));
    }
  });
  yield* forEachInSteps(unpairedCopyFiles, file => {
    if (!file.isRemoved) {
      results.push(createResult(classifyCopyFile(file), null, file));
    }
  });
  const order = yield* sortByPath({
    entries: yield* mapInSteps(
      results,
      result => result.entry ?? result.copyEntry,
    ),
    edits: new Map(),
  });
  return yield* mapInSteps(order, index => results[index]);
}

/**
 * Resolves to one result per file, in path order, from scanned values only.
 *
 * - `hashFiles(sequences)` sets `sha256` or `failure` on the files of each
 *   sequence in turn, and may skip those after a failure.
 * - `getCopyOmissionReason(entry)` returns why the copy's listing cannot show
 *   that `entry` is missing, or null.
 * - `getCatalogueOmissionReason(copyEntry)` returns why the catalogue cannot show
 *   that `copyEntry` is new, or null.
 */
export async function compareEntries({
  entries,
  copyEntries,
  removedKeys,
  hashFiles,
  getCopyOmissionReason = () => null,
  getCatalogueOmissionReason = () => null,
}) {
  const catalogueFiles = await runStepsInTimeSlices(
    createFiles(entries, removedKeys, false),
  );
  const copyFiles = await runStepsInTimeSlices(
    createFiles(copyEntries, removedKeys, true),
  );
  await runStepsInTimeSlices(pairByPath(catalogueFiles, copyFiles));
  await hashFiles(
    await runStepsInTimeSlices(planHashing(catalogueFiles, copyFiles)),
  );
  await runStepsInTimeSlices(pairByContent(catalogueFiles, copyFiles));
  return runStepsInTimeSlices(
    createResults(catalogueFiles, copyFiles, {
      getCopyOmissionReason,
      getCatalogueOmissionReason,
    }),
  );
}
