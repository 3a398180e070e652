import { confirmDiscard } from './useDiscardGuard.js';

/** Calls `onClose`, unless `form` is being saved or the user keeps its unsaved changes. */
export async function requestSheetClose(form, onClose) {
  if (form.getPendingSubmit()) return;
  if (!form.isDirty || (await confirmDiscard())) onClose();
}
