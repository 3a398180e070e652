import { twMerge } from 'tailwind-merge';

/** A browser clicks for each repeat of a held Enter, also on a button that has just taken the focus. */
function ignoreRepeatedEnter(event) {
  if (event.key === 'Enter' && event.repeat) event.preventDefault();
}

/** A `button` with the layout of View. A Pressable would render again on each hover, focus and press. */
export function Touchable({ onPress, className, ...buttonProps }) {
  function handleClick(event) {
    // As on Android, only the innermost Touchable is pressed.
    event.stopPropagation();
    onPress();
  }

  return (
    <button
      type="button"
      onClick={handleClick}
      onKeyDown={ignoreRepeatedEnter}
      className={twMerge('view active:opacity-70 disabled:pointer-events-none', className)}
      {...buttonProps}
    />
  );
}
