/**
 * A `div` with the layout of React Native's View. It takes `className`, a plain `style` object,
 * `role`, `aria-*` and DOM events. `accessible` and `collapsable` concern only Android.
 */
export function View({ className = '', accessible, collapsable, ...divProps }) {
  return <div className={`view ${className}`} {...divProps} />;
}
