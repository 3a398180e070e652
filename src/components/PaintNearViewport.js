/** Android draws only the views that are on screen, so there is nothing to skip. */
export function PaintNearViewport({ children }) {
  return children;
}
