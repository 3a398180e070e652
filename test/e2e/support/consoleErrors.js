// Chromium itself logs these. The app handles them, and journeys cause them on purpose.
const HANDLED_REQUEST_FAILURE = /^Failed to load resource: (net::|.* status of 4\d\d)/;
// Playwright injects its clock script into every frame, and a document's sandbox refuses it.
const BLOCKED_CLOCK_SCRIPT = /^Blocked script execution in 'about:(srcdoc|blank)'/;
// Any asset request that a journey's offline period overlaps is logged like this.
const OFFLINE_REQUEST_FAILURE = 'Failed to load resource: net::ERR_INTERNET_DISCONNECTED';
// Chromium requests the favicon again on each navigation.
const HANDLED_URL = /\/api\/|\/favicon\.ico$/;

function isHandledFailure(message) {
  if (message.text() === OFFLINE_REQUEST_FAILURE) return true;
  return HANDLED_URL.test(message.location().url) && HANDLED_REQUEST_FAILURE.test(message.text());
}

/** Appends the console errors and uncaught exceptions of `context`'s pages to `errors`. */
export function collectConsoleErrors(context, errors) {
  context.on('console', (message) => {
    if (message.type() !== 'error' || isHandledFailure(message)) return;
    if (!BLOCKED_CLOCK_SCRIPT.test(message.text())) errors.push(message.text());
  });
  context.on('weberror', (webError) => errors.push(webError.error().stack));
}
