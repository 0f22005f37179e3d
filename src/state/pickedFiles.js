// The source of a catalogue of picked files is an array of `{ uri, name,
// isAccessTemporary }`. A file whose entry was dropped stays in it, with `isDropped`
// and its last `sizeBytes`, so that its edits apply again if it returns.

/** A URI that is picked again appears once, with its latest access. */
export function mergePickedFiles(storedFiles, newFiles) {
  const filesByUri = new Map(storedFiles.map(file => [file.uri, file]));
  for (const { uri, name, isAccessTemporary } of newFiles) {
    filesByUri.set(uri, { uri, name, isAccessTemporary });
  }
  return [...filesByUri.values()];
}

export function markDroppedFiles(files, droppedEntries) {
  const droppedByUri = new Map(droppedEntries.map(entry => [entry.uri, entry]));
  return files.map(file => {
    const entry = droppedByUri.get(file.uri);
    return entry === undefined
      ? file
      : { ...file, isDropped: true, sizeBytes: entry.sizeBytes };
  });
}
