import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../getErrorMessage.js';
import { showErrorToast } from '../showToast.js';

/**
 * react-hook-form with a valibot `schema`. `onSubmit` receives the schema's output. When it throws,
 * `error.fields` are shown at their fields, and any other message in `formError`.
 * `getPendingSubmit()` is null, or a promise of whether the submit in progress succeeds.
 * The result keeps its identity until `formError`, `isDirty` or `isSaving` changes.
 */
export function useSchemaForm({ schema, onSubmit, ...formOptions }) {
  const form = useForm({ resolver: valibotResolver(schema), ...formOptions });
  const [formError, setFormError] = useState(null);
  const [visibleFieldNames] = useState(() => new Set());
  // A ref, because a second tap can arrive before the render that shows the spinner.
  const pendingSubmitRef = useRef(null);
  const isMountedRef = useRef(false);
  const onSubmitRef = useRef(onSubmit);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useLayoutEffect(() => {
    onSubmitRef.current = onSubmit;
  });

  const actions = useMemo(() => {
    function registerVisibleField(name) {
      visibleFieldNames.add(name);
      return () => visibleFieldNames.delete(name);
    }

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

    async function attemptSubmit() {
      let isSuccessful = false;
      setFormError(null);
      try {
        await form.handleSubmit(async (values) => {
          await onSubmitRef.current(values);
          isSuccessful = true;
        }, showHiddenFieldError)();
      } catch (error) {
        // A dialog can be closed while it saves.
        if (isMountedRef.current) showError(error);
        else showErrorToast(error);
      }
      return isSuccessful;
    }

    async function submit() {
      if (pendingSubmitRef.current) return;
      pendingSubmitRef.current = attemptSubmit();
      await pendingSubmitRef.current;
      pendingSubmitRef.current = null;
    }

    return {
      submit,
      showError,
      registerVisibleField,
      clearFormError: () => setFormError(null),
      getPendingSubmit: () => pendingSubmitRef.current,
    };
  }, [form, visibleFieldNames]);

  const { isDirty, isSubmitting: isSaving } = form.formState;
  return useMemo(
    () => ({
      ...form,
      ...actions,
      formError,
      isDirty,
      isSaving,
      // useForm replaces `formState` on the same object, so a copy would be out of date.
      get formState() {
        return form.formState;
      },
    }),
    [form, actions, formError, isDirty, isSaving],
  );
}
