import { Notice } from '../Notice.js';

/** Shows why the last submit failed, when the cause belongs to no visible field. */
export function FormError({ form, className }) {
  if (!form.formError) return null;
  return <Notice tone="danger" message={form.formError} className={className} />;
}
