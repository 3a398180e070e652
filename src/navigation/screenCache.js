const screensByName = new Map();

export function getCachedScreen(name) {
  return screensByName.get(name);
}

/** Imports a route's module and returns its `<name>Screen` export. */
export async function fetchScreen({ name, loadScreen }) {
  const screen = (await loadScreen())[`${name}Screen`];
  if (!screen) throw new Error(`The module of route "${name}" does not export ${name}Screen`);
  screensByName.set(name, screen);
  return screen;
}
