/** The portal skips the welcome slides and opens the requested URL after sign-in. */
export async function registerLaunch() {
  return { isFirstLaunch: false, path: window.location.pathname + window.location.search };
}
