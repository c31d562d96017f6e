/** Returns the index of the first of `sortedItems` that sorts after `item`. */
function findInsertionIndex(sortedItems, item, compare) {
  let low = 0;
  let high = sortedItems.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compare(sortedItems[middle], item) <= 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/**
 * Merges a few `newItems` into many `items`, both sorted by `compare`. Runs of
 * `items` are copied without being compared.
 */
export function mergeSorted(items, newItems, compare) {
  const mergedItems = [];
  let index = 0;
  for (const newItem of newItems) {
    const insertionIndex = findInsertionIndex(items, newItem, compare);
    while (index < insertionIndex) {
      mergedItems.push(items[index++]);
    }
    mergedItems.push(newItem);
  }
  return mergedItems.concat(items.slice(index));
}
