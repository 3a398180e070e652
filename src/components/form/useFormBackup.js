import { useEffect } from 'react';
import { recoverPhoto } from '../../services/photoPicker.js';
import { consumeFormBackup, runWithFormBackup } from '../../stores/formBackup.js';
import { showToast } from '../showToast.js';

const LOST_PHOTO_MESSAGE = 'The phone closed Qistwar before the photo was added. Add it again.';

/**
 * Returns `runPicker(pickPhoto)`, which backs up the form while the camera or gallery is open for
 * `fieldName`. If Android kills the app meanwhile, it restarts at `path` and the form is refilled.
 */
export function useFormBackup({ getValues, setValue }, { path, fieldName, kind }) {
  useEffect(() => {
    async function refillForm(values) {
      const fillField = (name, value) => setValue(name, value, { shouldDirty: true });
      for (const [name, value] of Object.entries(values)) fillField(name, value);
      const photo = await recoverPhoto(kind).catch(() => null);
      if (photo) fillField(fieldName, photo);
      else showToast(LOST_PHOTO_MESSAGE, { tone: 'warning' });
    }

    const values = consumeFormBackup({ path, fieldName });
    if (values) refillForm(values);
  }, [path, fieldName, kind, setValue]);

  return (pickPhoto) => runWithFormBackup({ path, fieldName, values: getValues() }, pickPhoto);
}
