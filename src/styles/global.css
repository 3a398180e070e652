@tailwind base;
@tailwind components;
@tailwind utilities;

/*
 * React Native's defaults, for the portal's plain elements. `position: relative` is left out,
 * because a browser paints each positioned element as a separate layer.
 */
@layer components {
  .view {
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-content: flex-start;
    align-items: stretch;
    min-width: 0;
    min-height: 0;
  }

  .text {
    white-space: pre-wrap;
    overflow-wrap: break-word;
  }

  .glyph {
    line-height: normal;
    user-select: none;
  }
}

/* Two quick taps are two presses, not a zoom. */
button {
  touch-action: manipulation;
}

*:focus-visible {
  outline: 2px solid theme('colors.primary.DEFAULT');
  outline-offset: 2px;
}

/* A text field shows focus on its frame. A pane or dialog is focused only as a starting point. */
[tabindex='-1']:focus-visible,
input:not([role='switch']):focus-visible,
textarea:focus-visible {
  outline: none;
}

/* view-shot on web finds the text baseline with an inline image, which Tailwind makes a block. */
@layer base {
  img {
    display: inline-block;
  }
}

/* Tailwind's base styles override `placeholderTextColor` with a grey that misses WCAG AA. */
input::placeholder,
textarea::placeholder {
  color: theme('colors.muted.DEFAULT');
}

/* Scrolling to a focused field also reveals its label above and its error below. */
input,
textarea {
  scroll-margin-block: 32px 56px;
}
