import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { deleteTemporaryFile } from './deleteTemporaryFile';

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
  const savedImage = await image.saveAsync({ format, compress: JPEG_QUALITY, base64: true });
  context.release();
  image.release();
  // Identity documents must not stay in the cache after the member signs out.
  deleteTemporaryFile(uri);
  deleteTemporaryFile(savedImage.uri);
  return `data:image/${format};base64,${savedImage.base64}`;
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

/** Up to Android 9, takePhoto also asks for storage access, and rejects if that is denied. */
export const isPermissionError = (error) => error.code === 'ERR_USER_REJECTED_PERMISSIONS';

/** Resolves with the photo that was picked while Android had destroyed the activity, or null. */
export async function recoverPhoto(kind) {
  const result = await ImagePicker.getPendingResultAsync();
  return result?.assets ? readPickerResult(result, kind) : null;
}

/** Like takePhoto, from the gallery. The system photo picker needs no permission. */
export async function choosePhoto(kind) {
  return readPickerResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS), kind);
}
