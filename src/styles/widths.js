/** Classes that centre a screen's column and limit its width, by the `width` prop. */
export const COLUMN_CLASSES = {
  form: 'w-full max-w-form self-center',
  content: 'w-full max-w-content self-center',
  wide: 'w-full max-w-wide self-center',
  full: 'w-full',
};
