import { StringDecoder } from 'node:string_decoder';
import mapKeys from 'lodash/mapKeys.js';
import mapValues from 'lodash/mapValues.js';
import { decode as decodeBasicEntities, Parser } from 'saxen';

// Excel allows 32,767 characters in a cell. The parser scans unfinished text again with each chunk.
const MAX_TEXT_BYTES = 256 * 1024;
// How a workbook writes a character that XML cannot hold: _x000D_ is a carriage return.
const ESCAPED_CHARACTER = /_x([0-9A-Fa-f]{4})_/g;
const CHARACTER_REFERENCE = /&#(\d+|x[\da-f]+);/gi;
const MAX_CODE_UNIT = 0xffff;

// Phonetic hints and extensions hold text that is no part of a cell's value.
const isAnnotation = (name) => name === 'rPh' || name === 'extLst';

const removePrefix = (name) => name.slice(name.indexOf(':') + 1);

/** saxen truncates a character reference to 16 bits, which turns an emoji into another character. */
function decodeEntities(text) {
  if (!text.includes('&')) return text;
  return decodeBasicEntities(
    text.replace(CHARACTER_REFERENCE, (reference, digits) => {
      const codePoint = Number(`0${digits}`);
      return codePoint > MAX_CODE_UNIT ? String.fromCodePoint(codePoint) : reference;
    }),
  );
}

const unescapeCharacters = (text) =>
  text.replace(ESCAPED_CHARACTER, (_, hex) => String.fromCharCode(parseInt(hex, 16)));

/** Returns raw `attributes` without namespace prefixes, and with their values decoded. */
export function decodeAttributes(attributes) {
  const decoded = mapValues(attributes, (value) => unescapeCharacters(decodeEntities(value)));
  return mapKeys(decoded, (_, name) => removePrefix(name));
}

/**
 * Streams the bytes of a workbook's part to `onOpenTag(name, getAttributes)` and
 * `onCloseTag(name, takeText)`. Names have no namespace prefix. `takeText()` returns the content of
 * the `v` and `t` elements since its last call, which joins the runs of formatted text.
 */
export async function parseXml(chunks, { onOpenTag, onCloseTag }) {
  let text = '';
  let isInText = false;
  let isInAnnotation = false;
  let hasInlineString = false;

  function takeText() {
    const result = unescapeCharacters(text);
    text = '';
    hasInlineString = false;
    return result;
  }

  const parser = new Parser();
  parser.on('openTag', (qualifiedName, getAttributes) => {
    const name = removePrefix(qualifiedName);
    if (isAnnotation(name)) isInAnnotation = true;
    // Some programs write a value beside a cell's inline string, which takes precedence.
    if (name === 'is') {
      text = '';
      hasInlineString = true;
    }
    isInText = (name === 't' || (name === 'v' && !hasInlineString)) && !isInAnnotation;
    onOpenTag?.(name, getAttributes);
  });
  parser.on('closeTag', (qualifiedName) => {
    const name = removePrefix(qualifiedName);
    if (isAnnotation(name)) isInAnnotation = false;
    isInText = false;
    onCloseTag?.(name, takeText);
  });
  parser.on('text', (content) => {
    if (isInText) text += decodeEntities(content);
  });
  parser.on('cdata', (content) => {
    if (isInText) text += content;
  });

  const decoder = new StringDecoder();
  let textByteCount = 0;
  let pendingXml = '';
  for await (const chunk of chunks) {
    textByteCount = chunk.includes('<') ? 0 : textByteCount + chunk.length;
    if (textByteCount > MAX_TEXT_BYTES) {
      throw new Error(`Text node exceeds ${MAX_TEXT_BYTES} bytes`);
    }
    // saxen ends a tag at a `>` inside an attribute value if the value's closing quote is not yet written.
    const xml = pendingXml + decoder.write(chunk);
    const lastTagIndex = Math.max(xml.lastIndexOf('<'), 0);
    parser.write(xml.slice(0, lastTagIndex));
    pendingXml = xml.slice(lastTagIndex);
  }
  parser.write(pendingXml).end();
}
