/** Returns '' for a child of the source directory. */
export function getParentPath(relativePath) {
  return relativePath.slice(0, Math.max(relativePath.lastIndexOf('/'), 0));
}

/** Returns whether any ancestor of `relativePath` is in the Set `directoryPaths`. */
export function isInsideAny(relativePath, directoryPaths) {
  let path = relativePath;
  while (path !== '' && directoryPaths.size > 0) {
    path = getParentPath(path);
    if (directoryPaths.has(path)) {
      return true;
    }
  }
  return false;
}
