import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

// Keeps a CNIC or a signed page legible at a few hundred kB, which the Outbox can hold offline.
const MAX_EDGE_PX = 1600;
const JPEG_QUALITY = 0.6;
const PICKER_OPTIONS = { mediaTypes: ['images'] };

async function shrinkPhoto({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PX) {
    context.resize(width >= height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
  }
  const image = await context.renderAsync();
  const { base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  return `data:image/jpeg;base64,${base64}`;
}

function readPickerResult(result) {
  return result.canceled ? null : shrinkPhoto(result.assets[0]);
}

export async function requestCameraPermission() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted;
}

/** Resolves with a JPEG data URI, or null when the user cancels. Needs the camera permission. */
export async function takePhoto() {
  return readPickerResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
}

/** Like takePhoto, from the gallery. The system photo picker needs no permission. */
export async function choosePhoto() {
  return readPickerResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
}
