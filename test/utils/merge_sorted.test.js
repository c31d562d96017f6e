import fc from 'fast-check';
import {mergeSorted} from '../../src/utils/merge_sorted';

function compareNumbers(first, second) {
  return first - second;
}

test('gives the same result as sorting both arrays together', () => {
  const sortedArray = fc
    .array(fc.integer({min: 0, max: 20}))
    .map(numbers => numbers.sort(compareNumbers));

  fc.assert(
    fc.property(sortedArray, sortedArray, (first, second) => {
      expect(mergeSorted(first, second, compareNumbers)).toEqual(
        [...first, ...second].sort(compareNumbers),
      );
    }),
    {seed: 1},
  );
});
