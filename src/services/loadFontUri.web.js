import { getFontAsset } from './documentFontAssets.js';

/** Resolves to the font's address on the portal, which the browser fetches once and caches. */
export async function loadFontUri(fileName) {
  return getFontAsset(fileName).uri;
}
