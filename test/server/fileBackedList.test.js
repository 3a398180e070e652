import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { FileBackedList } from '../../server/imports/FileBackedList.js';

const writeArbitrary = fc.tuple(
  fc.nat(),
  fc.boolean(),
  fc.string({ unit: fc.constantFrom('a', '\n', '"', 'ض', '\ud800') }),
);

test('returns what an array returns after any pushes and replacements', () => {
  fc.assert(
    fc.property(fc.array(writeArbitrary, { minLength: 100 }), (writes) => {
      const list = new FileBackedList();
      const expectedRecords = [];
      for (const [number, isPush, text] of writes) {
        const index = isPush ? list.length : number % (list.length + 1);
        list.set(index, { text });
        expectedRecords[index] = { text };
        const readIndex = number % list.length;
        assert.deepEqual(list.get(readIndex), expectedRecords[readIndex]);
      }
      assert.deepEqual([...list], expectedRecords);
    }),
    { numRuns: 10 },
  );
});
