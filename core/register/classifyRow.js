import { normalizeDigits } from '../digits.js';
import { parseAmount } from '../money.js';
import { parseMobile } from '../phone.js';
import { isBlankCell, SPREADSHEET_ERROR } from './cells.js';
import { DATE_FIELDS, FIGURE_FIELDS } from './fields.js';
import { isHeaderRow } from './findHeader.js';
import { SECTION_WORDS, TOTAL_WORDS } from './headingPhrases.js';
import { parseRegisterDay } from './parseRegisterDay.js';
import { createWordSet, splitWords } from './words.js';

const MAX_CELLS_IN_CAPTION = 2;
const totalWords = createWordSet(TOTAL_WORDS);
const sectionWords = createWordSet(SECTION_WORDS);

const hasDigit = (cell) => /\d/.test(normalizeDigits(cell));
const hasWordFrom = (wordSet, cells) =>
  cells.some((cell) => splitWords(cell).some((word) => wordSet.has(word)));

/** An agent's heading, a note, or a numbered line whose formulas all show 0 or an error. */
function isCaption(cells, cellsByField) {
  const isFilled = (cell) =>
    !isBlankCell(cell) && parseAmount(cell) !== 0 && !SPREADSHEET_ERROR.test(cell);
  if (!Object.values(cellsByField).some(isFilled)) return true;
  const filledCells = cells.filter(isFilled);
  if (filledCells.length <= 1 || hasWordFrom(sectionWords, filledCells.slice(0, 1))) return true;
  return filledCells.length <= MAX_CELLS_IN_CAPTION && !filledCells.some(hasDigit);
}

/**
 * Returns 'account', 'header', 'total' or 'caption' for a row below the header. A doubtful row is
 * an account, so that it is reported as a problem instead of being dropped.
 */
export function classifyRow(cells, cellsByField) {
  const hasFigure = FIGURE_FIELDS.some((field) => parseAmount(cellsByField[field] ?? '') > 0);
  const hasMobile = parseMobile(cellsByField.mobile ?? '') !== null;
  if (hasMobile && hasFigure) return 'account';
  if (!hasFigure) {
    if (!hasMobile && isHeaderRow(cells)) return 'header';
    return isCaption(cells, cellsByField) ? 'caption' : 'account';
  }
  if (DATE_FIELDS.some((field) => parseRegisterDay(cellsByField[field] ?? ''))) return 'account';
  const hasOnlyFigures = Object.keys(cellsByField).every((field) => FIGURE_FIELDS.includes(field));
  return hasOnlyFigures || hasWordFrom(totalWords, cells) ? 'total' : 'account';
}
