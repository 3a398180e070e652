import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const ENCODING_BY_KIND = {
  // Keeps a CNIC or a signed page legible at a few hundred kB, which the Outbox can hold offline.
  document: { maxEdgePx: 1600, format: SaveFormat.JPEG },
  // JPEG would turn a transparent background black.
  logo: { maxEdgePx: 400, format: SaveFormat.PNG },
};
const JPEG_QUALITY = 0.6;
const PICKER_OPTIONS = { mediaTypes: ['images'] };

async function shrinkPhoto({ uri, width, height }, { maxEdgePx, format }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxEdgePx) {
    context.resize(width >= height ? { width: maxEdgePx } : { height: maxEdgePx });
  }
  const image = await context.renderAsync();
  const { base64 } = await image.saveAsync({
    format,
    compress: JPEG_QUALITY,
    base64: true,
  });
  return `data:image/${format};base64,${base64}`;
}

function readPickerResult(result, kind = 'document') {
  return result.canceled ? null : shrinkPhoto(result.assets[0], ENCODING_BY_KIND[kind]);
}

export async function requestCameraPermission() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted;
}

/** Resolves with a data URI, or null when the user cancels. Needs the camera permission. */
export async function takePhoto(kind) {
  return readPickerResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS), kind);
}

/** Like takePhoto, from the gallery. The system photo picker needs no permission. */
export async function choosePhoto(kind) {
  return readPickerResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS), kind);
}
