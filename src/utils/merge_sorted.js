/** Merges two arrays that are each sorted by `compare`, in linear time. */
export function mergeSorted(firstItems, secondItems, compare) {
  const mergedItems = [];
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < firstItems.length && secondIndex < secondItems.length) {
    if (compare(firstItems[firstIndex], secondItems[secondIndex]) <= 0) {
      mergedItems.push(firstItems[firstIndex++]);
    } else {
      mergedItems.push(secondItems[secondIndex++]);
    }
  }
  return mergedItems.concat(
    firstItems.slice(firstIndex),
    secondItems.slice(secondIndex),
  );
}
