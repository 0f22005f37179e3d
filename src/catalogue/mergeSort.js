/** The most indexes that Array.prototype.sort, which cannot pause, orders in one call. */
const RUN_LENGTH = 2048;

function* mergeTwoRuns(left, right, keys) {
  const leftLength = left.length;
  const rightLength = right.length;
  const merged = [];
  let leftPosition = 0;
  let rightPosition = 0;
  while (leftPosition < leftLength && rightPosition < rightLength) {
    const position = leftPosition + rightPosition;
    if (position % RUN_LENGTH === 0) {
      yield;
    }
    merged[position] =
      keys[right[rightPosition]] < keys[left[leftPosition]]
        ? right[rightPosition++]
        : left[leftPosition++];
  }
  return merged.concat(left.slice(leftPosition), right.slice(rightPosition));
}

/** Returns `indexes` in stable ascending order of `keys[index]`. A merge sort, which yields between steps. */
export function* sortIndexes(indexes, keys) {
  if (indexes.length <= RUN_LENGTH) {
    yield;
    return indexes.slice().sort((firstIndex, secondIndex) => {
      const firstKey = keys[firstIndex];
      const secondKey = keys[secondIndex];
      if (firstKey < secondKey) {
        return -1;
      }
      return firstKey === secondKey ? 0 : 1;
    });
  }
  const middle = indexes.length >>> 1;
  const left = yield* sortIndexes(indexes.slice(0, middle), keys);
  const right = yield* sortIndexes(indexes.slice(middle), keys);
  return yield* mergeTwoRuns(left, right, keys);
}
