import { formatCount } from '@qistwar/core/labels.js';
import { createPool } from '../database/createPool.js';
import { verifyBooks } from './verifyBooks.js';

const EXIT_CODE_DIFFERENCES = 1;
const EXIT_CODE_INCOMPLETE = 2;

function printDifference({ businessId, record, figure, stored, expected }) {
  console.log(`business ${businessId} ${record}: ${figure} is ${stored}, expected ${expected}`);
}

function printSummary({ businessCount, accountCount, planCount, differenceCount }) {
  const checked = `businesses: ${businessCount}, accounts: ${accountCount}, plans: ${planCount}`;
  console.log(`Found ${formatCount(differenceCount, 'difference')} (${checked})`);
}

async function verifyDatabase(databaseUrl) {
  if (!databaseUrl) throw new Error('DATABASE_URL is required');
  const pool = createPool(databaseUrl);
  const clock = { now: () => new Date() };
  try {
    return await verifyBooks({ pool, clock, onDifference: printDifference });
  } finally {
    await pool.end();
  }
}

try {
  const counts = await verifyDatabase(process.env.DATABASE_URL);
  printSummary(counts);
  if (counts.differenceCount > 0) process.exitCode = EXIT_CODE_DIFFERENCES;
} catch (error) {
  console.error(`The books could not be verified: ${error.message || error.code}`);
  process.exitCode = EXIT_CODE_INCOMPLETE;
}
