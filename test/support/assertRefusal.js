import assert from 'node:assert/strict';

/** Asserts a response's status and error code and, if given, that `fieldName` has a message. */
export function assertRefusal(response, expectedStatus, expectedCode, fieldName) {
  assert.deepEqual([response.status, response.body.error?.code], [expectedStatus, expectedCode]);
  if (fieldName) assert.equal(typeof response.body.error.fields[fieldName], 'string');
}
