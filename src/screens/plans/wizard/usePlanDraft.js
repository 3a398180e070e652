import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useUnloadWarning } from '../../../components/form/useUnloadWarning';
import { showToast } from '../../../components/showToast.js';
import {
  restorePlanDraft,
  savePlanDraft,
  usePlanDraftStore,
} from '../../../stores/planDraftStore.js';
import { useSessionStore } from '../../../stores/sessionStore.js';

function announceKeptDraft() {
  if (usePlanDraftStore.getState().draft) {
    showToast('Draft kept. Open New sale to finish it.');
  }
}

/**
 * Saves the wizard's progress once a product is named, so that leaving loses nothing. Until then it
 * returns the draft of an earlier visit, if there is one.
 */
export function usePlanDraft(values, stepIndex) {
  const navigation = useNavigation();
  const memberId = useSessionStore((session) => session.member?.id);
  const hasProgress = values.productName !== '';
  useUnloadWarning(hasProgress);

  useEffect(() => {
    restorePlanDraft();
  }, []);

  useEffect(() => {
    if (hasProgress && memberId) savePlanDraft({ memberId, values, stepIndex });
  }, [hasProgress, memberId, values, stepIndex]);

  useEffect(() => {
    if (!hasProgress) return undefined;
    return navigation.addListener('beforeRemove', announceKeptDraft);
  }, [hasProgress, navigation]);

  return usePlanDraftStore(({ draft }) =>
    !hasProgress && draft?.memberId === memberId ? draft : null,
  );
}
