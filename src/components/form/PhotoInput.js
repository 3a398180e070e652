import { useState } from 'react';
import { Linking } from 'react-native';
import {
  choosePhoto,
  isPermissionError,
  requestCameraPermission,
  takePhoto,
} from '../../services/photoPicker.js';
import { Button } from '../Button.js';
import { Notice } from '../Notice.js';
import { PhotoThumbnail } from '../PhotoThumbnail.js';
import { View } from '../View';
import { FieldFrame } from './FieldFrame.js';

const UNREADABLE_MESSAGE = 'That photo could not be read. Try another JPEG or PNG picture.';

/**
 * A photo from the camera or the gallery. `value` is a stored URL, a data URI or null.
 * `runPicker` is the result of useFormBackup.
 */
export function PhotoInput({ label, value, onChange, error, kind, runPicker, ...frameProps }) {
  const [failure, setFailure] = useState(null);

  async function addPhoto(pickPhoto) {
    setFailure(null);
    try {
      const photo = await runPicker(() => pickPhoto(kind));
      if (photo) onChange(photo);
    } catch (pickerError) {
      setFailure(isPermissionError(pickerError) ? 'permissionDenied' : 'unreadable');
    }
  }

  async function openCamera() {
    if (await requestCameraPermission()) await addPhoto(takePhoto);
    else setFailure('permissionDenied');
  }

  return (
    <FieldFrame
      label={label}
      error={failure === 'unreadable' ? UNREADABLE_MESSAGE : error}
      {...frameProps}
    >
      {value ? (
        <View className="flex-row items-center gap-3">
          <PhotoThumbnail label={label} url={value} />
          <Button
            variant="secondary"
            size="small"
            icon="trash-outline"
            title="Remove"
            aria-label={`Remove ${label}`}
            onPress={() => onChange(null)}
          />
        </View>
      ) : (
        <View className="flex-row gap-2">
          <Button
            variant="secondary"
            size="small"
            icon="camera-outline"
            title="Camera"
            aria-label={`Camera: ${label}`}
            onPress={openCamera}
            className="min-h-12 flex-1"
          />
          <Button
            variant="secondary"
            size="small"
            icon="images-outline"
            title="Gallery"
            aria-label={`Gallery: ${label}`}
            onPress={() => addPhoto(choosePhoto)}
            className="min-h-12 flex-1"
          />
        </View>
      )}
      {failure === 'permissionDenied' && (
        <Notice
          tone="warning"
          title="Permission needed"
          message="Allow Qistwar to use the camera (and storage, on an older phone), or choose a photo from the gallery."
        >
          <Button
            variant="inverse"
            size="small"
            title="Open settings"
            onPress={() => Linking.openSettings()}
          />
        </Notice>
      )}
    </FieldFrame>
  );
}
