import isObject from 'lodash/isObject.js';
import mapValues from 'lodash/mapValues.js';

// A list of JSON values, rearranged so that the values of each field are adjacent. gzip then codes
// ids, numbers and names separately, which makes the book about an eighth smaller.
//
// A list of primitives stays a list. Any other becomes `{ shapes, columns }`. A shape is an array's
// length, an object's keys or `{ value }` for a primitive. `columns` has, for each key or index,
// the encoded list of the values found there.

function describeShape(value) {
  if (!isObject(value)) return { value };
  return Array.isArray(value) ? value.length : Object.keys(value);
}

export function encodeColumns(values) {
  if (!values.some(isObject)) return values;
  const columns = {};
  for (const container of values.filter(isObject)) {
    for (const [key, value] of Object.entries(container)) (columns[key] ??= []).push(value);
  }
  return { shapes: values.map(describeShape), columns: mapValues(columns, encodeColumns) };
}

export function decodeColumns(encoded) {
  if (Array.isArray(encoded)) return encoded;
  const iterators = mapValues(encoded.columns, (column) => decodeColumns(column).values());
  const takeValue = (key) => iterators[key].next().value;
  return encoded.shapes.map((shape) => {
    if (typeof shape === 'number')
      return Array.from({ length: shape }, (_, index) => takeValue(index));
    if (Array.isArray(shape)) return Object.fromEntries(shape.map((key) => [key, takeValue(key)]));
    return shape.value;
  });
}
