import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readRegister } from '@qistwar/core/register/readRegister.js';
import { FileBackedList } from '../../server/imports/FileBackedList.js';
import { buildLargeRegisterCsv, readRegisterFile } from '../support/registers.js';

test("reaching the spill file's limit refuses the file, not one of its rows", async (context) => {
  const { table } = await readRegisterFile(buildLargeRegisterCsv(20));
  // Reaches the limit without writing 512 MB.
  context.mock.method(Buffer, 'byteLength', () => 2 ** 30, { times: 1 });
  assert.throws(() => readRegister(table, {}, '2027-01-15', () => new FileBackedList()), {
    code: 'too_large',
  });
});
