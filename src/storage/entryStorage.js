// The entries of one catalogue: a snapshot, and checkpoints that update single
// entries. A checkpoint names the snapshot revision it applies to, so those that
// an interruption leaves behind a newer snapshot are ignored.
import { runStepsInTimeSlices } from '../runtime/steps';
import { decodeBlock, encodeBlock } from './entryBlock';
import {
  createCorruptionError,
  decodeOrThrow,
  parseDocument,
  readDocument,
  serializeDocument,
  writeDocument,
} from './storedDocument';

const ENTRIES_PER_BLOCK = 500;
/** The snapshot is a JSON array with one element per line, which parse separately between yields. */
const ELEMENT_SEPARATOR = ',\n';

const getCheckpointKey = index => `checkpoint:${index}`;

function addEntries(entriesByKey, entries) {
  entries.forEach(entry => entriesByKey.set(entry.key, entry));
}

/** Adds the entries of the snapshot `text` to `entriesByKey`, and returns its revision. */
function* decodeSnapshot(key, text, entriesByKey) {
  let start = '['.length;
  /** Returns the next line without the comma or bracket that ends it. */
  function readElement() {
    const newlineIndex = text.indexOf('\n', start);
    const end = newlineIndex === -1 ? text.length : newlineIndex;
    const element = text.slice(start, end - 1);
    start = end + 1;
    return element;
  }

  const header = parseDocument(key, readElement(), fields => fields);
  while (start < text.length) {
    if (entriesByKey.size > 0) {
      yield;
    }
    addEntries(
      entriesByKey,
      decodeOrThrow(key, () => decodeBlock(JSON.parse(readElement()))),
    );
  }
  if (entriesByKey.size !== header.entryCount) {
    throw createCorruptionError(
      key,
      `entryCount is ${header.entryCount}, found ${entriesByKey.size}`,
    );
  }
  return header.revision;
}

function* encodeSnapshot(entries, revision) {
  const parts = [
    '[',
    serializeDocument({ revision, entryCount: entries.length }),
  ];
  for (let start = 0; start < entries.length; start += ENTRIES_PER_BLOCK) {
    const block = encodeBlock(entries.slice(start, start + ENTRIES_PER_BLOCK));
    parts.push(ELEMENT_SEPARATOR, JSON.stringify(block));
    if (entries.length > ENTRIES_PER_BLOCK) {
      yield;
    }
  }
  // One join, because each concatenation would copy the whole snapshot again.
  return [...parts, ']'].join('');
}

/** `readEntries` must resolve before the first write. */
export function createEntryStorage(store, catalogueId) {
  const snapshotKey = `entries:${catalogueId}`;
  let revision = 0;
  let checkpointCount = 0;

  /** Returns undefined unless checkpoint `index` applies to `snapshotRevision`. */
  function readCheckpoint(index, snapshotRevision) {
    return readDocument(store, getCheckpointKey(index), fields =>
      fields.revision === snapshotRevision ? decodeBlock(fields) : undefined,
    );
  }

  function* readStoredEntries() {
    const entriesByKey = new Map();
    const text = store.getString(snapshotKey);
    const storedRevision =
      text === undefined
        ? 0
        : yield* decodeSnapshot(snapshotKey, text, entriesByKey);
    let storedCount = 0;
    let checkpointEntries = readCheckpoint(storedCount, storedRevision);
    while (checkpointEntries !== undefined) {
      addEntries(entriesByKey, checkpointEntries);
      storedCount += 1;
      checkpointEntries = readCheckpoint(storedCount, storedRevision);
      if (checkpointEntries !== undefined) {
        yield;
      }
    }
    revision = storedRevision;
    checkpointCount = storedCount;
    return entriesByKey;
  }

  function removeCheckpoints() {
    let storedCount = checkpointCount;
    while (store.getString(getCheckpointKey(storedCount)) !== undefined) {
      storedCount += 1;
    }
    checkpointCount = 0;
    try {
      // Descending, so that whatever remains can be found from index 0.
      for (let index = storedCount - 1; index >= 0; index--) {
        store.removeKey(getCheckpointKey(index));
      }
      store.trimStore();
    } catch {
      // The snapshot is saved. The next one reclaims the space.
    }
  }

  return {
    /** Resolves to a Map from key to entry, in stored order. */
    readEntries: () => runStepsInTimeSlices(readStoredEntries()),

    hasSnapshot: () => revision > 0,

    async writeEntries(entries) {
      const text = await runStepsInTimeSlices(
        encodeSnapshot(entries, revision + 1),
      );
      store.setString(snapshotKey, text);
      revision += 1;
      removeCheckpoints();
    },

    appendCheckpoint(entries) {
      writeDocument(store, getCheckpointKey(checkpointCount), {
        revision,
        ...encodeBlock(entries),
      });
      checkpointCount += 1;
    },
  };
}
