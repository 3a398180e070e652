import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the top-level names, such as `src`, of all sources in an export's source maps. */
export function listSourceRoots(exportDirectory) {
  const sourceRoots = readdirSync(exportDirectory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(exportDirectory, fileName))).sources)
    // Metro's generated modules have no path.
    .filter((source) => source.startsWith('/'))
    .map((source) => source.split('/')[1]);
  return [...new Set(sourceRoots)].sort();
}

export const PRODUCTION_SOURCE_ROOTS = [
  'App.js',
  'assets',
  'core',
  'index.js',
  'node_modules',
  'src',
];
