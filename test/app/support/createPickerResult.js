import { createCacheFile } from './createCacheFile.js';

/** Returns expo-image-picker's result for a 12-megapixel portrait photo in the mock cache. */
export function createPickerResult() {
  const uri = createCacheFile('camera.jpg', 'photo');
  return { canceled: false, assets: [{ uri, width: 3000, height: 4000 }] };
}
