const INDEXES_PER_STEP = 8192;

/** Merges the two sorted runs of `width` indexes at `start` from `source` into `target`. */
function mergeRuns(source, target, start, width, keys) {
  const { length } = source;
  const middle = start + width < length ? start + width : length;
  const end = middle + width < length ? middle + width : length;
  let left = start;
  let right = middle;
  let position = start;
  while (left < middle && right < end) {
    const isRightFirst = keys[source[right]] < keys[source[left]];
    target[position++] = isRightFirst ? source[right++] : source[left++];
  }
  while (left < middle) {
    target[position++] = source[left++];
  }
  while (right < end) {
    target[position++] = source[right++];
  }
}

/**
 * Returns `indexes` in stable ascending order of `keys[index]`. Unlike
 * Array.prototype.sort, this generator can pause, and it calls no comparator.
 */
export function* sortIndexes(indexes, keys) {
  const { length } = indexes;
  let source = indexes.slice();
  let target = indexes.slice();
  for (let width = 1; width < length; width *= 2) {
    for (let start = 0; start < length; start += 2 * width) {
      mergeRuns(source, target, start, width, keys);
      if ((start + 2 * width) % INDEXES_PER_STEP === 0) {
        yield;
      }
    }
    const merged = target;
    target = source;
    source = merged;
  }
  yield;
  return source;
}
