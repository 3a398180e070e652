import { HttpError } from './errors.js';

async function checkHealth({ pool }) {
  try {
    await pool.query('SELECT 1');
    return { status: 'ok' };
  } catch {
    throw new HttpError(503, 'database_unavailable', 'The database is not answering.');
  }
}

export const healthRoutes = [
  { method: 'get', path: '/health', access: 'public', handle: checkHealth },
];
