const isSet = (value) => value !== undefined && value !== null && value !== '';

/** Returns equal text for equal requests. Unset parameters are left out. */
export function buildQueryKey(path, params) {
  const entries = Object.entries(params ?? {}).filter(([, value]) => isSet(value));
  return JSON.stringify([path, entries.sort()]);
}

export function parseQueryKey(key) {
  const [path, entries] = JSON.parse(key);
  return { key, path, params: Object.fromEntries(entries) };
}
