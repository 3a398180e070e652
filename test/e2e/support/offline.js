import { expect } from '@playwright/test';

const pendingRequestsByContext = new WeakMap();

/** Keeps track of `context`'s unfinished requests for scripts, fonts and images. */
export function trackAssetRequests(context) {
  const pendingRequests = new Set();
  pendingRequestsByContext.set(context, pendingRequests);
  context.on('request', (request) => {
    if (!request.url().includes('/api/')) pendingRequests.add(request);
  });
  context.on('requestfinished', (request) => pendingRequests.delete(request));
  context.on('requestfailed', (request) => pendingRequests.delete(request));
}

/** The portal downloads its other screens in the background after sign-in. */
async function waitForAssets(page) {
  const pendingRequests = pendingRequestsByContext.get(page.context());
  await expect.poll(() => [...pendingRequests].map((request) => request.url())).toEqual([]);
}

export async function goOffline(page) {
  await waitForAssets(page);
  await page.context().setOffline(true);
}
