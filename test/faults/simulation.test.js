import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../support/testServer.js';
import { runSimulation } from './simulation/runSimulation.js';

const server = await startTestServer();
after(server.stop);

test('under network faults and restarts, each payment is recorded or held once and each book equals the server', async () => {
  const { payments } = await runSimulation(server, { seed: 'ci', operationCount: 800 });

  // runSimulation asserts the invariants. This checks that the run reached both outcomes.
  assert.ok(payments.recordedCount > 100 && payments.heldCount > 0, JSON.stringify(payments));
});
