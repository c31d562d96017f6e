import fc from 'fast-check';
import {ByteCounter} from '../../../src/markdown/editing/ByteCounter';

const text = fc.string({unit: fc.constantFrom('a', 'é', '日', '😀', '😁')});

test('returns the UTF-8 size of each version of a text', () => {
  fc.assert(
    fc.property(fc.array(text), versions => {
      const counter = new ByteCounter();

      const byteCounts = versions.map(version => counter.countBytes(version));

      expect(byteCounts).toEqual(
        versions.map(version => Buffer.byteLength(version)),
      );
    }),
    {seed: 1},
  );
});
