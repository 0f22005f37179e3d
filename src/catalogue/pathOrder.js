import { CELL_READERS, getEntryEdits } from './cellValues';
import { sortIndexes } from './mergeSort';
import { createDirectoryKey, createNaturalKey, getSortKeys } from './sortKeys';
import { forEachInSteps } from '../runtime/steps';

const readPath = CELL_READERS.relativePath;

/**
 * Arranges the entries that have a path in a tree of numbered nodes. The first
 * nodes are the entries, by index, and each later one is a directory, which need
 * not have an entry. `keys[node]` orders a node among its siblings.
 */
function* buildTree(content) {
  const { entries, edits } = content;
  const keys = (yield* getSortKeys(content, 'name')).slice();
  const rootNodes = [];
  const blankIndexes = [];
  const childrenByNode = new Map();
  const childrenByPath = new Map();

  function getSiblings(path, separatorIndex) {
    return separatorIndex === -1
      ? rootNodes
      : getChildren(path.slice(0, separatorIndex));
  }

  function getChildren(directoryPath) {
    let children = childrenByPath.get(directoryPath);
    if (children === undefined) {
      children = [];
      const node = keys.length;
      const separatorIndex = directoryPath.lastIndexOf('/');
      keys[node] = createDirectoryKey(directoryPath.slice(separatorIndex + 1));
      childrenByNode.set(node, children);
      childrenByPath.set(directoryPath, children);
      getSiblings(directoryPath, separatorIndex).push(node);
    }
    return children;
  }

  yield* forEachInSteps(entries, (entry, index) => {
    const entryEdits = getEntryEdits(edits, entry);
    const path = readPath(entry, entryEdits);
    if (path === null) {
      blankIndexes.push(index);
    } else if (entry.isDirectory) {
      // A directory's own entry is the first of its children.
      keys[index] = '';
      getChildren(path).push(index);
    } else {
      const separatorIndex = path.lastIndexOf('/');
      // A scanned path ends with the name, whose key serves unless it holds a slash.
      const isLastSegmentName =
        entryEdits === undefined &&
        path.length - separatorIndex - 1 === entry.name.length;
      if (!isLastSegmentName) {
        keys[index] = createNaturalKey(path.slice(separatorIndex + 1));
      }
      getSiblings(path, separatorIndex).push(index);
    }
  });
  return { keys, rootNodes, childrenByNode, blankIndexes };
}

/**
 * Returns the entry indexes in the order of their Path sort keys, blanks last.
 * Sorting each directory by name gives that order with shorter keys and fewer
 * comparisons than sorting whole paths.
 */
export function* sortByPath(content) {
  const { keys, rootNodes, childrenByNode, blankIndexes } =
    yield* buildTree(content);
  const entryCount = content.entries.length;
  const order = [];
  const pendingNodes = (yield* sortIndexes(rootNodes, keys)).reverse();
  while (pendingNodes.length > 0) {
    const node = pendingNodes.pop();
    if (node < entryCount) {
      order.push(node);
    } else {
      const children = yield* sortIndexes(childrenByNode.get(node), keys);
      children.reverse().forEach(child => pendingNodes.push(child));
    }
  }
  return order.concat(blankIndexes);
}
