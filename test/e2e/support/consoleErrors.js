// Chromium itself logs these. The app handles them, and journeys cause them on purpose.
const HANDLED_REQUEST_FAILURE = /^Failed to load resource: (net::|.* status of 4\d\d)/;
// Playwright injects its clock script into every frame, and a document's sandbox refuses it.
const BLOCKED_CLOCK_SCRIPT = /^Blocked script execution in 'about:(srcdoc|blank)'/;
// Chromium requests the favicon again on each navigation.
const HANDLED_URL = /\/api\/|\/favicon\.ico$/;

function isExpectedError({ text, url }, failingAssetPattern) {
  const mayFail = HANDLED_URL.test(url) || failingAssetPattern?.test(url);
  return BLOCKED_CLOCK_SCRIPT.test(text) || (mayFail && HANDLED_REQUEST_FAILURE.test(text));
}

/** Appends the console errors and uncaught exceptions of `context`'s pages to `errors`. */
export function collectConsoleErrors(context, errors, failingAssetPattern) {
  context.on('console', (message) => {
    if (message.type() !== 'error') return;
    const error = { text: message.text(), url: message.location().url };
    if (!isExpectedError(error, failingAssetPattern)) errors.push(error);
  });
  context.on('weberror', (webError) => errors.push(webError.error().stack));
}
