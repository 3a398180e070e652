import { posix } from 'node:path';
import { getFormatFromId, isDateFormat } from 'numfmt';
import { FileBackedList } from '../FileBackedList.js';
import { decodeAttributes, parseXml } from './parseXml.js';

/** Returns the workbook's other parts as `{ id, type, path }`. */
async function readRelationships(readPart) {
  const relationships = [];
  await parseXml(readPart('/xl/_rels/workbook.xml.rels'), {
    onOpenTag(name, getAttributes) {
      if (name !== 'Relationship') return;
      const { Id: id, Type: typeUri, Target: target } = decodeAttributes(getAttributes());
      relationships.push({ id, type: posix.basename(typeUri), path: posix.resolve('/xl', target) });
    },
  });
  return relationships;
}

async function readSheetList(readPart, relationships) {
  const sheets = [];
  let uses1904Dates = false;
  await parseXml(readPart('/xl/workbook.xml'), {
    onOpenTag(name, getAttributes) {
      if (name === 'workbookPr') uses1904Dates ||= ['1', 'true'].includes(getAttributes().date1904);
      if (name !== 'sheet') return;
      const sheet = decodeAttributes(getAttributes());
      const part = relationships.find(({ id }) => id === sheet.id);
      // A sheet may also be a chart or a macro.
      if (part?.type === 'worksheet') sheets.push({ name: sheet.name, path: part.path });
    },
  });
  return { sheets, uses1904Dates };
}

/** A date cell holds a number, and only the number format of its style makes it a date. */
async function readDateStyles(chunks) {
  const formatById = new Map();
  const isDateByStyleIndex = [];
  let isInCellStyles = false;
  await parseXml(chunks, {
    onOpenTag(name, getAttributes) {
      if (name === 'cellXfs') {
        isInCellStyles = true;
      } else if (name === 'numFmt') {
        const { numFmtId, formatCode } = decodeAttributes(getAttributes());
        formatById.set(Number(numFmtId), formatCode);
      } else if (name === 'xf' && isInCellStyles) {
        const formatId = Number(getAttributes().numFmtId ?? 0);
        isDateByStyleIndex.push(
          isDateFormat(formatById.get(formatId) ?? getFormatFromId(formatId)),
        );
      }
    },
    onCloseTag(name) {
      if (name === 'cellXfs') isInCellStyles = false;
    },
  });
  return isDateByStyleIndex;
}

async function readSharedStrings(chunks) {
  const sharedStrings = new FileBackedList();
  await parseXml(chunks, {
    onCloseTag(name, takeText) {
      if (name === 'si') sharedStrings.push(takeText());
    },
  });
  return sharedStrings;
}

/**
 * Reads everything but the cells. Returns `sheets` (each `{ name, path }`), `uses1904Dates`,
 * `isDateByStyleIndex` and `sharedStrings`.
 */
export async function readWorkbookParts(readPart) {
  const relationships = await readRelationships(readPart);
  const styles = relationships.find(({ type }) => type === 'styles');
  const strings = relationships.find(({ type }) => type === 'sharedStrings');
  return {
    ...(await readSheetList(readPart, relationships)),
    isDateByStyleIndex: styles ? await readDateStyles(readPart(styles.path)) : [],
    sharedStrings: strings ? await readSharedStrings(readPart(strings.path)) : new FileBackedList(),
  };
}
