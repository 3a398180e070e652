/** The portal has no app lock: closing its tab already signs the user out. */
export function AppLockGate({ children }) {
  return children;
}
