import { posix } from 'node:path';
import { FileBackedList } from '../FileBackedList.js';
import { decodeAttributes, parseXml } from './parseXml.js';
import { readDateStyles } from './readDateStyles.js';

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
export async function readWorkbookParts({ hasPart, readPart }) {
  const relationships = await readRelationships(readPart);
  // The relationships may omit one of these two parts, or name one that the package lacks.
  const findPath = (partType) =>
    relationships.find(({ type }) => type === partType)?.path ?? `/xl/${partType}.xml`;
  const stylesPath = findPath('styles');
  const stringsPath = findPath('sharedStrings');
  return {
    ...(await readSheetList(readPart, relationships)),
    isDateByStyleIndex: hasPart(stylesPath) ? await readDateStyles(readPart(stylesPath)) : [],
    sharedStrings: hasPart(stringsPath)
      ? await readSharedStrings(readPart(stringsPath))
      : new FileBackedList(),
  };
}
