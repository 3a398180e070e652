@tailwind base;
@tailwind components;
@tailwind utilities;

*:focus-visible {
  outline: 2px solid theme('colors.primary.DEFAULT');
  outline-offset: 2px;
}

/* A text field shows focus on its frame, which also holds its icon and suffix. */
input:not([role='switch']):focus-visible,
textarea:focus-visible {
  outline: none;
}
