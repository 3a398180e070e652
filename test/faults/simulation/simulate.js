import { parseArgs } from 'node:util';
import { startTestServer } from '../../support/testServer.js';
import { runSimulation } from './runSimulation.js';

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    operations: { type: 'string', default: '100000' },
  },
});
const operationCount = Number(values.operations);
if (!Number.isInteger(operationCount) || operationCount < 1) {
  throw new Error(`--operations must be a positive integer, not ${values.operations}`);
}

const server = await startTestServer();
try {
  const startedAtMs = performance.now();
  const result = await runSimulation(server, { seed: values.seed, operationCount });
  const durationSeconds = Math.round((performance.now() - startedAtMs) / 1000);
  console.log({ seed: values.seed, durationSeconds, ...result });
} finally {
  await server.stop();
}
