// A volume is a tree of nodes addressed by "/"-separated paths; its root is ''.
// A node has `type`, `modifiedAt` and `createdAt`. A file node also has
// `sizeBytes`, an optional `mimeType`, and `loadBlob()`.

export const getBaseName = path => path.slice(path.lastIndexOf('/') + 1);
export const getParentPath = path =>
  path.slice(0, Math.max(path.lastIndexOf('/'), 0));

export function createBlobNode(blob, modifiedAt) {
  return {
    type: 'file',
    sizeBytes: blob.size,
    mimeType: blob.type || null,
    modifiedAt,
    loadBlob: async () => blob,
  };
}

export function createVolume() {
  const nodesByPath = new Map([['', { type: 'directory' }]]);
  const childPathsByPath = new Map();

  function setNode(path, node) {
    const parentPath = getParentPath(path);
    if (!nodesByPath.has(parentPath)) {
      const { modifiedAt, createdAt } = node;
      setNode(parentPath, { type: 'directory', modifiedAt, createdAt });
    }
    const childPaths = childPathsByPath.get(parentPath) ?? new Set();
    childPathsByPath.set(parentPath, childPaths.add(path));
    nodesByPath.set(path, node);
  }

  const getChildPaths = path => [...(childPathsByPath.get(path) ?? [])];

  function removeNode(path) {
    getChildPaths(path).forEach(removeNode);
    childPathsByPath.get(getParentPath(path))?.delete(path);
    nodesByPath.delete(path);
  }

  return {
    getNode: path => nodesByPath.get(path),
    getChildPaths,
    setNode,
    removeNode,
  };
}
