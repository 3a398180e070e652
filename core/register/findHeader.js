import maxBy from 'lodash/maxBy.js';
import zipWith from 'lodash/zipWith.js';
import { parseMobile } from '../phone.js';
import { matchHeading } from './matchHeading.js';
import { hasLetter } from './words.js';

/** The header must be among this many non-blank rows at the top of a sheet. */
const HEADER_SEARCH_ROWS = 50;
const MIN_HEADINGS = 4;
const MIN_HEADINGS_PER_STACKED_ROW = 2;

function countKnownHeadings(cells) {
  const matches = cells.map(matchHeading).filter(Boolean);
  return new Set(matches.map(({ meaning, person }) => `${meaning} ${person}`)).size;
}

export const isHeaderRow = (cells) => countKnownHeadings(cells) >= MIN_HEADINGS;

/** Joins a row of merged group headings ("Guarantor") to the row below it ("Name", "Phone"). */
function stackHeadings(upperCells, lowerCells) {
  const isStacked = [upperCells, lowerCells].every(
    (cells) => countKnownHeadings(cells) >= MIN_HEADINGS_PER_STACKED_ROW,
  );
  if (!isStacked) return [];
  return zipWith(upperCells, lowerCells, (upper = '', lower = '') => {
    const joined = `${upper} ${lower}`.trim();
    return matchHeading(joined) || lower === '' ? joined : lower;
  });
}

/**
 * Finds the row with the most known headings among `rows` (`{ number, cells }`). Unknown headings
 * still make a header, so that the owner can assign the columns. Returns `{ rowIndex, headings,
 * knownCount }`, or undefined.
 */
export function findHeader(rows) {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).flatMap(({ cells }, rowIndex) => {
    if (cells.some(parseMobile)) return [];
    return [cells, stackHeadings(rows[rowIndex - 1]?.cells ?? [], cells)]
      .filter((headings) => headings.filter(hasLetter).length >= MIN_HEADINGS)
      .map((headings) => ({ rowIndex, headings, knownCount: countKnownHeadings(headings) }));
  });
  // A fuller header further down starts a second table and must not hide the rows above it.
  const firstHeader = candidates.find(({ knownCount }) => knownCount >= MIN_HEADINGS);
  const firstAccountIndex = rows.findIndex(
    ({ cells }, index) => index > (firstHeader?.rowIndex ?? Infinity) && cells.some(parseMobile),
  );
  return maxBy(
    candidates.filter(({ rowIndex }) => firstAccountIndex === -1 || rowIndex < firstAccountIndex),
    'knownCount',
  );
}
