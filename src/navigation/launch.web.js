/** The path to open after the next sign-in. */
export const getReturnPath = () => window.location.pathname + window.location.search;

/** The portal skips the welcome slides and opens the requested URL after sign-in. */
export async function registerLaunch() {
  return { isFirstLaunch: false, path: getReturnPath() };
}
