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
