@tailwind base;
@tailwind components;
@tailwind utilities;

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
