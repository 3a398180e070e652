/** A navigator's `screenLayout`. On Android, react-native-screens detaches a hidden screen. */
export function renderScene({ children }) {
  return children;
}
