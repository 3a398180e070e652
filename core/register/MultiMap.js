import castArray from 'lodash/castArray.js';

/** A map from a key to a list of values, none of which may be an array. */
export class MultiMap {
  // Most keys have one value, which is stored without an array to save about 60 bytes.
  #valuesByKey = new Map();

  get(key) {
    return castArray(this.#valuesByKey.get(key) ?? []);
  }

  add(key, value) {
    const values = this.get(key);
    this.#valuesByKey.set(key, values.length === 0 ? value : values.concat(value));
  }
}
