import { valibotResolver } from '@hookform/resolvers/valibot';
import { useCallback, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../getErrorMessage.js';

/**
 * react-hook-form with a valibot `schema`. `onSubmit` receives the schema's output. When it throws,
 * `error.fields` are shown at their fields, and any other message in `formError`.
 */
export function useSchemaForm({ schema, onSubmit, ...formOptions }) {
  const form = useForm({ resolver: valibotResolver(schema), ...formOptions });
  const [formError, setFormError] = useState(null);
  const [visibleFieldNames] = useState(() => new Set());
  // A ref, because a second tap can arrive before the render that shows the spinner.
  const isSubmittingRef = useRef(false);

  const registerVisibleField = useCallback(
    (name) => {
      visibleFieldNames.add(name);
      return () => visibleFieldNames.delete(name);
    },
    [visibleFieldNames],
  );

  const clearFormError = useCallback(() => setFormError(null), []);

  function showError(error) {
    const fieldErrors = Object.entries(error.fields ?? {}).filter(([name]) =>
      visibleFieldNames.has(name),
    );
    fieldErrors.forEach(([name, message], index) => {
      form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 });
    });
    if (fieldErrors.length === 0) setFormError(getErrorMessage(error));
  }

  // Without this, an invalid value with no field on screen would make Save appear to do nothing.
  function showHiddenFieldError(errors) {
    if (Object.keys(errors).some((name) => visibleFieldNames.has(name))) return;
    setFormError(Object.values(errors)[0].message);
  }

  async function submit() {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setFormError(null);
    try {
      await form.handleSubmit((values) => onSubmit(values), showHiddenFieldError)();
    } catch (error) {
      showError(error);
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return {
    ...form,
    submit,
    showError,
    formError,
    clearFormError,
    registerVisibleField,
    isDirty: form.formState.isDirty,
    isSaving: form.formState.isSubmitting,
    isSubmitInProgress: () => isSubmittingRef.current,
  };
}
