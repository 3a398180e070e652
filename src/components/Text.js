import { bindAmounts, isLoneAmount } from '@qistwar/core/bindAmounts.js';
import { Children, isValidElement, useContext } from 'react';
import { twMerge } from 'tailwind-merge';
import { TONES } from '../styles/tones.js';
import { isolateText } from './bidiText.js';
import { IsNestedTextContext } from './IsNestedTextContext.js';
import { renderText } from './renderText';

export const MAX_FONT_SCALE = 1.6;
const BASE_CLASSES = 'text-left font-normal text-base text-ink';
const VARIANT_CLASSES = {
  display: 'font-bold text-3xl',
  title: 'font-bold text-2xl',
  heading: 'font-semibold text-lg',
  strong: 'font-semibold text-base',
  body: 'font-normal text-base',
  label: 'font-medium text-sm',
  caption: 'text-sm text-muted',
  small: 'text-xs text-muted',
};

function formatString(text) {
  // A lone amount that overflows must break after "Rs", not between its digits.
  return isLoneAmount(text) ? text : bindAmounts(text);
}

/** Returns one string unless `children` holds an element, because React mounts each part separately. */
function formatChildren(children) {
  if (typeof children === 'string') return formatString(children);
  const parts = Children.toArray(children).map((child) =>
    typeof child === 'string' ? isolateText(bindAmounts(child)) : child,
  );
  return parts.some(isValidElement) ? parts : parts.join('');
}

/** Text in Inter. A nested Text inherits the styles that it does not set. */
export function Text({ variant, tone, className, children, ...textProps }) {
  const isNested = useContext(IsNestedTextContext);
  const content = formatChildren(children);
  return renderText({
    isNested,
    className: twMerge(
      !isNested && BASE_CLASSES,
      VARIANT_CLASSES[variant],
      TONES[tone]?.text,
      className,
    ),
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    children:
      typeof content === 'string' ? (
        content
      ) : (
        <IsNestedTextContext value>{content}</IsNestedTextContext>
      ),
    ...textProps,
  });
}
