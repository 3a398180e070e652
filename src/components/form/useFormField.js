import { useEffect } from 'react';
import { useController } from 'react-hook-form';

/** Connects a control to the field `name` of a `useSchemaForm` form. */
export function useFormField({ control, registerVisibleField }, name) {
  const { field, fieldState } = useController({ control, name });
  useEffect(() => registerVisibleField(name), [registerVisibleField, name]);
  return { ...field, error: fieldState.error?.message };
}
