// Saves the steps of one scan, in an order that loses nothing if the app is
// terminated between any two writes. docs/storage.md lists that order.
import { runStepsInTimeSlices } from '../runtime/steps';
import { hasTemporaryAccess } from './catalogueRecord';
import { createEntryFields } from './content';
import { markDroppedFiles } from './pickedFiles';
import { computeTotals } from './totals';

const CHECKPOINT_INTERVAL_MS = 5000;
const CHECKPOINT_ENTRY_COUNT = 500;

function areIdentical(firstEntries, secondEntries) {
  return (
    firstEntries.length === secondEntries.length &&
    firstEntries.every((entry, index) => entry === secondEntries[index])
  );
}

/** Returns the edits and removals with each renamed key present under both names. */
function copyToNewKeys(content, renamedKeys) {
  const edits = new Map(content.edits);
  const removedKeys = new Set(content.removedKeys);
  renamedKeys.forEach((newKey, oldKey) => {
    if (edits.has(oldKey)) {
      edits.set(newKey, edits.get(oldKey));
    }
    if (removedKeys.has(oldKey)) {
      removedKeys.add(newKey);
    }
  });
  return { edits, removedKeys };
}

function omitOldKeys({ edits, removedKeys }, renamedKeys) {
  return {
    edits: new Map([...edits].filter(([key]) => !renamedKeys.has(key))),
    removedKeys: new Set([...removedKeys].filter(key => !renamedKeys.has(key))),
  };
}

/** `source` is the one being scanned, which differs from the stored one if `isSourceNew`. */
export function createScanWriter(repository, id, source, isSourceNew) {
  const storage = repository.getStorage(id);
  let pickedFiles = source.files;
  let unsavedEntries = [];
  let checkpointedAt = Date.now();

  function saveAnnotations(annotations) {
    storage.writeEdits(annotations.edits);
    storage.writeRemovedKeys(annotations.removedKeys);
    repository.publishContent(id, {
      ...repository.findContent(id),
      ...annotations,
    });
  }

  function savePickedFiles(files) {
    storage.writePickedFiles(files);
    pickedFiles = files;
  }

  function getSourcePatch() {
    if (source.type !== 'directory') {
      const currentSource = { ...source, files: pickedFiles };
      return { hasTemporaryAccess: hasTemporaryAccess(currentSource) };
    }
    return isSourceNew
      ? { sourceUri: source.uri, sourceLabel: source.label }
      : {};
  }

  async function saveEntries(entries, patch) {
    if (areIdentical(entries, repository.findContent(id).entries)) {
      repository.commitCatalogue(id, { ...patch, ...getSourcePatch() });
      return;
    }
    await storage.writeEntries(entries);
    const entryFields = await runStepsInTimeSlices(createEntryFields(entries));
    let publishedContent;
    let content;
    let totals;
    // An edit or a removal made between two time slices outdates the totals.
    do {
      publishedContent = repository.findContent(id);
      content = { ...publishedContent, ...entryFields };
      totals = await runStepsInTimeSlices(computeTotals(content));
    } while (publishedContent !== repository.findContent(id));
    repository.commitCatalogue(
      id,
      { ...patch, ...getSourcePatch(), ...totals },
      content,
    );
  }

  return {
    async saveListing({ entries, renamedKeys }) {
      const hasRenamedKeys = renamedKeys.size > 0;
      if (hasRenamedKeys) {
        saveAnnotations(copyToNewKeys(repository.findContent(id), renamedKeys));
      }
      if (pickedFiles !== undefined && (isSourceNew || hasRenamedKeys)) {
        savePickedFiles(pickedFiles.filter(({ uri }) => !renamedKeys.has(uri)));
      }
      await saveEntries(entries, {});
      if (hasRenamedKeys) {
        saveAnnotations(omitOldKeys(repository.findContent(id), renamedKeys));
      }
      checkpointedAt = Date.now();
    },

    saveEntry(entry) {
      unsavedEntries.push(entry);
      if (
        unsavedEntries.length >= CHECKPOINT_ENTRY_COUNT ||
        Date.now() - checkpointedAt >= CHECKPOINT_INTERVAL_MS
      ) {
        storage.appendCheckpoint(unsavedEntries);
        unsavedEntries = [];
        checkpointedAt = Date.now();
      }
    },

    async saveResult({ entries, droppedEntries }, patch) {
      if (pickedFiles !== undefined && droppedEntries.length > 0) {
        savePickedFiles(markDroppedFiles(pickedFiles, droppedEntries));
      }
      await saveEntries(entries, patch);
    },
  };
}
