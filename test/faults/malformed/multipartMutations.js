import { encodeRequestBody } from './rawRequest.js';
import { convertToText, sampleItems } from './values.js';

const replaceFileName = (parameter) => (text) => text.replace(/filename="[^"]*"/, parameter);
const replaceFileContent = (editContent) => (text) =>
  text.replace(/(?<=Content-Type: \S+\r\n\r\n).*(?=\r\n--)/s, editContent);

// Each edits the encoded body as Latin-1 text. The file is its last part.
const BODY_EDITS = {
  'no parts': () => '',
  'no closing boundary': (text) => text.slice(0, text.lastIndexOf('\r\n--')),
  'cut inside a part header': (text) => text.slice(0, text.indexOf('form-data;')),
  'an invalid part header': (text) => text.replace('Content-Disposition:', '\0 Content'),
  'an unexpected file field': (text) => text.replace('name="file"', 'name="other"'),
  'an empty field name': (text) => text.replace('name="file"', 'name=""'),
  'the file as a text field': (text) => text.replace(/; filename=.*\r\n.*/, ''),
  'a NUL in the file name': replaceFileName("filename*=UTF-8''a%00b.csv"),
  'a long file name': replaceFileName(`filename*=UTF-8''a${'%F0%9F%98%80'.repeat(500)}`),
  'an empty file': replaceFileContent(() => ''),
  'a truncated file': replaceFileContent((content) => content.slice(0, 100)),
  'NUL bytes in the file': replaceFileContent((content) => `${content}\0\0`),
  'a broken ZIP file': replaceFileContent((content) => `PK\x03\x04${content}`),
};

const NESTED_FIELD_NAMES = [
  '__proto__[role]',
  'options[length]',
  'options[999999999]',
  `a${'[a]'.repeat(3000)}`,
];

/** An import's `options` field holds JSON, so `value` is also tried at positions inside it. */
const listImportOptions = (value) => [
  value,
  `{"sheet":${value}}`,
  `{"dateOrder":${value}}`,
  `{"columns":${value}}`,
  `{"columns":[{"index":${value},"field":null}]}`,
  `{"columns":[{"index":0,"field":${value}}]}`,
];

async function editBody(request, editText) {
  const encoded = await encodeRequestBody(request);
  return { ...encoded, body: Buffer.from(editText(encoded.body.toString('latin1')), 'latin1') };
}

function setFormField(request, fieldName, text) {
  const body = new FormData();
  for (const [name, value] of request.body) body.append(name, value);
  body.set(fieldName, text);
  return { ...request, body };
}

export function listMultipartMutations({ route, values, random, sampleSize }) {
  const fields = [
    ...Object.keys(route.body?.entries ?? {}).flatMap((name) => {
      const candidates = name === 'options' ? values.flatMap(listImportOptions) : values;
      return sampleItems(random, candidates, sampleSize).map((value) => [name, value]);
    }),
    ...sampleItems(random, NESTED_FIELD_NAMES, sampleSize).map((name) => [name, '1']),
  ];
  return [
    ...fields.map(([name, value]) => ({
      description: `form field ${name.slice(0, 60)}=${value}`,
      mutate: (request) => setFormField(request, name, convertToText(value)),
    })),
    ...sampleItems(random, Object.entries(BODY_EDITS), sampleSize).map(([name, editText]) => ({
      description: `multipart body with ${name}`,
      mutate: (request) => editBody(request, editText),
    })),
  ];
}
