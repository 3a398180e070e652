import { readFileSync } from 'node:fs';
import memoize from 'lodash/memoize.js';

export const FONT_DIRECTORY = new URL('../../assets/fonts/', import.meta.url);

export const loadFontUri = memoize(
  (fileName) => `data:font/ttf;base64,${readFileSync(new URL(fileName, FONT_DIRECTORY), 'base64')}`,
);
