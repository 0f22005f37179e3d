// The entries of one catalogue: a snapshot, and checkpoints that update single
// entries. A checkpoint names the snapshot revision it applies to, so those that
// an interruption leaves behind a newer snapshot are ignored.
import { createTimeSlicer } from '../runtime/timeSlicer';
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

/** `readEntries` must resolve before the first write. */
export function createEntryStorage(store, catalogueId) {
  const snapshotKey = `entries:${catalogueId}`;
  let revision = 0;
  let checkpointCount = 0;

  async function readSnapshot(entriesByKey, timeSlicer) {
    const text = store.getString(snapshotKey);
    if (text === undefined) {
      return 0;
    }
    let end = text.indexOf(ELEMENT_SEPARATOR);
    const readElement = start => text.slice(start, end === -1 ? -1 : end);
    const header = parseDocument(
      snapshotKey,
      readElement('['.length),
      fields => fields,
    );
    while (end !== -1) {
      const start = end + ELEMENT_SEPARATOR.length;
      end = text.indexOf(ELEMENT_SEPARATOR, start);
      decodeOrThrow(snapshotKey, () =>
        decodeBlock(JSON.parse(readElement(start))),
      ).forEach(entry => entriesByKey.set(entry.key, entry));
      if (timeSlicer.isExpired()) {
        await timeSlicer.yieldControl();
      }
    }
    if (entriesByKey.size !== header.entryCount) {
      throw createCorruptionError(
        snapshotKey,
        `entryCount is ${header.entryCount}, found ${entriesByKey.size}`,
      );
    }
    return header.revision;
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
    async readEntries() {
      const timeSlicer = createTimeSlicer();
      const entriesByKey = new Map();
      const storedRevision = await readSnapshot(entriesByKey, timeSlicer);
      const readCheckpoint = index =>
        readDocument(store, getCheckpointKey(index), fields =>
          fields.revision === storedRevision ? decodeBlock(fields) : undefined,
        );
      let index = 0;
      for (let entries; (entries = readCheckpoint(index)); index++) {
        entries.forEach(entry => entriesByKey.set(entry.key, entry));
        if (timeSlicer.isExpired()) {
          await timeSlicer.yieldControl();
        }
      }
      revision = storedRevision;
      checkpointCount = index;
      return entriesByKey;
    },

    hasSnapshot: () => revision > 0,

    async writeEntries(entries) {
      const timeSlicer = createTimeSlicer();
      const elements = [
        serializeDocument({
          revision: revision + 1,
          entryCount: entries.length,
        }),
      ];
      for (let start = 0; start < entries.length; start += ENTRIES_PER_BLOCK) {
        const blockEntries = entries.slice(start, start + ENTRIES_PER_BLOCK);
        elements.push(JSON.stringify(encodeBlock(blockEntries)));
        if (timeSlicer.isExpired()) {
          await timeSlicer.yieldControl();
        }
      }
      store.setString(snapshotKey, `[${elements.join(ELEMENT_SEPARATOR)}]`);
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
