import { captureRef } from 'react-native-view-shot';
import { shareTemporaryFile } from './shareFile.js';

/** Captures the view behind `viewRef` as a PNG and shares it. */
export async function exportPicture(viewRef, fileName) {
  const uri = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
  await shareTemporaryFile({ uri, fileName });
}
