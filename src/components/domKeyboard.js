// Web only: these functions take DOM elements and events.

const TAB_STOP_SELECTOR = ':is(:enabled, a[href], [tabindex]):not([tabindex="-1"])';

export const listTabStops = (element) => [...element.querySelectorAll(TAB_STOP_SELECTOR)];

/** Excludes a held key's repeats, and the events that bubble from a dialog through its portal. */
export function isEscapeInside({ key, repeat, target, currentTarget }) {
  return key === 'Escape' && !repeat && currentTarget.contains(target);
}
