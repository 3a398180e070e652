import { File } from 'expo-file-system';
import { getFontAsset } from './documentFontAssets.js';

/** Resolves to a data URI, because the WebView that expo-print creates cannot read local files. */
export async function loadFontUri(fileName) {
  // In a release build this copies the font out of the APK and needs no connection.
  const { localUri } = await getFontAsset(fileName).downloadAsync();
  return `data:font/ttf;base64,${await new File(localUri).base64()}`;
}
