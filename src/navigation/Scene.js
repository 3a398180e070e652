/** Surrounds a navigator. On Android, its screens stay inside the navigator's own views. */
export function SceneHost({ children }) {
  return children;
}

/** A navigator's `screenLayout`. On Android, react-native-screens detaches a hidden screen. */
export function renderScene({ children }) {
  return children;
}
