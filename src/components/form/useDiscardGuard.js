import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmAction } from '../confirmAction.js';
import { useUnloadWarning } from './useUnloadWarning';

export function confirmDiscard() {
  return confirmAction({
    title: 'Discard changes?',
    message: 'What you entered has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    tone: 'danger',
    icon: 'trash-outline',
  });
}

/**
 * Asks before the screen of a dirty form is removed. During a save, the screen is removed only once
 * the save succeeds, so that a refusal is seen and nothing typed is lost.
 */
export function useDiscardGuard({ isDirty, isSaving, getPendingSubmit }) {
  const navigation = useNavigation();
  // The user and `onSubmit` may both go back, which must remove one screen.
  const latestActionRef = useRef(null);
  useUnloadWarning(isDirty);
  usePreventRemove(isDirty || isSaving, async ({ data: { action } }) => {
    latestActionRef.current = action;
    const canLeave = await (getPendingSubmit() ?? (!isDirty || confirmDiscard()));
    if (canLeave && latestActionRef.current === action) navigation.dispatch(action);
  });
}
