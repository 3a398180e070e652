/** Android's system fonts cover Urdu. */
export function registerUrduFont() {}
