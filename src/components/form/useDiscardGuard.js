import { useNavigation, usePreventRemove } from '@react-navigation/native';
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

/** Asks before the screen of a dirty form is removed. Navigation from `onSubmit` is not blocked. */
export function useDiscardGuard({ isDirty, isSubmitInProgress = () => false }) {
  const navigation = useNavigation();
  useUnloadWarning(isDirty);
  usePreventRemove(isDirty, async ({ data }) => {
    if (isSubmitInProgress() || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}
