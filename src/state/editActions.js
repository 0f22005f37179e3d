import { getCellValue } from '../catalogue/cellValues';
import { setColumnsVisible } from '../catalogue/columnLayout';
import { getColumn } from '../catalogue/columns';
import { createError, ErrorCode } from '../runtime/errors';
import { runSteps } from '../runtime/steps';
import { createEntryFields } from './content';
import { findMediaFields, updateCounts } from './totals';

function hasColumnType(value, column) {
  if (column.type === 'text' || column.format === 'wallClock') {
    return typeof value === 'string';
  }
  return Number.isFinite(value);
}

function assertEditable(columnKey, value) {
  const column = getColumn(columnKey);
  if (column === undefined || column.isReadOnly) {
    throw new RangeError(`columnKey ${columnKey} is not editable`);
  }
  if (value !== null && !hasColumnType(value, column)) {
    throw new TypeError(
      `value ${value} does not have type ${column.type} of column ${columnKey}`,
    );
  }
}

function omitColumn(entryEdits, columnKey) {
  const otherEdits = { ...entryEdits };
  delete otherEdits[columnKey];
  return otherEdits;
}

/** Actions on the entries of an opened catalogue. */
export function createEditActions({ repository }) {
  function getContent(id) {
    const content = repository.findContent(id);
    if (content === undefined) {
      throw createError(ErrorCode.NOT_FOUND, `catalogue ${id} is not open`);
    }
    return content;
  }

  function getEntry(id, entryKey) {
    const entry = getContent(id).entriesByKey.get(entryKey);
    if (entry === undefined) {
      throw createError(
        ErrorCode.NOT_FOUND,
        `catalogue ${id} has no entryKey ${entryKey}`,
      );
    }
    return entry;
  }

  /** Saves `content`, which differs from the open content only in the entries of `entryKeys`. */
  function commitContent(id, content, entryKeys, recordChanges, writeContent) {
    const patch = {
      ...recordChanges,
      ...updateCounts(
        repository.getCatalogue(id),
        getContent(id),
        content,
        entryKeys,
      ),
      updatedAt: Date.now(),
    };
    repository.commitCatalogue(id, patch, content, writeContent);
  }

  /** Replaces the edits of one entry. No step visits the other entries. */
  function commitEntryEdits(id, entry, entryEdits, layout) {
    const content = getContent(id);
    const edits = new Map(content.edits);
    if (Object.keys(entryEdits).length === 0) {
      edits.delete(entry.key);
    } else {
      edits.set(entry.key, entryEdits);
    }
    commitContent(id, { ...content, edits }, [entry.key], layout, () =>
      repository.getStorage(id).writeEdits(edits),
    );
  }

  function revertEdit(id, entryKey, columnKey) {
    const entryEdits = getContent(id).edits.get(entryKey);
    if (entryEdits?.[columnKey] !== undefined) {
      const entry = getEntry(id, entryKey);
      commitEntryEdits(id, entry, omitColumn(entryEdits, columnKey));
    }
  }

  function setEdit(id, entryKey, columnKey, typedValue) {
    const value = typedValue === '' ? null : typedValue;
    assertEditable(columnKey, value);
    const entry = getEntry(id, entryKey);
    const otherEdits = omitColumn(
      getContent(id).edits.get(entryKey),
      columnKey,
    );
    if (value === getCellValue(entry, otherEdits, columnKey)) {
      revertEdit(id, entryKey, columnKey);
      return;
    }
    const catalogue = repository.getCatalogue(id);
    const layout = catalogue.hiddenColumns.includes(columnKey)
      ? setColumnsVisible(catalogue, [columnKey], true)
      : null;
    commitEntryEdits(id, entry, { ...otherEdits, [columnKey]: value }, layout);
  }

  function commitRemovedKeys(id, removedKeys, changedKeys) {
    const content = { ...getContent(id), removedKeys };
    const mediaFields = runSteps(findMediaFields(content));
    commitContent(id, content, changedKeys, mediaFields, () =>
      repository.getStorage(id).writeRemovedKeys(removedKeys),
    );
  }

  function removeEntries(id, entryKeys) {
    const removedKeys = new Set(getContent(id).removedKeys);
    entryKeys.forEach(entryKey => removedKeys.add(entryKey));
    commitRemovedKeys(id, removedKeys, entryKeys);
  }

  function restoreEntries(id, entryKeys) {
    const removedKeys = new Set(getContent(id).removedKeys);
    entryKeys.forEach(entryKey => removedKeys.delete(entryKey));
    commitRemovedKeys(id, removedKeys, entryKeys);
  }

  /** Removed entries keep their conflict, because the user was not shown it. */
  function acceptChangedHashes(id) {
    const content = getContent(id);
    const acceptedEntries = [...content.hashConflicts]
      .filter(([entryKey]) => !content.removedKeys.has(entryKey))
      .map(([entryKey, hashes]) => ({
        ...getEntry(id, entryKey),
        ...hashes,
        conflictingHashes: null,
      }));
    const entriesByKey = new Map(content.entriesByKey);
    acceptedEntries.forEach(entry => entriesByKey.set(entry.key, entry));
    const entryFields = runSteps(
      createEntryFields(Array.from(entriesByKey.values()), entriesByKey),
    );
    const acceptedKeys = acceptedEntries.map(entry => entry.key);
    commitContent(id, { ...content, ...entryFields }, acceptedKeys, null, () =>
      repository.getStorage(id).appendCheckpoint(acceptedEntries),
    );
  }

  return {
    setEdit,
    revertEdit,
    removeEntries,
    restoreEntries,
    acceptChangedHashes,
  };
}
