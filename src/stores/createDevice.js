import { createStore } from 'zustand/vanilla';
import { createSession } from './createSession.js';
import { createWorkspace } from './createWorkspace.js';

// With `status`, a signed-out start also opens a workspace, which removes any book left in storage.
const getScopeKey = ({ status, user, member }) =>
  [status, user?.id, member?.id, member?.role].join('/');

/**
 * The whole data layer of one phone or browser tab, with injected dependencies: `api`,
 * `tokenStorage`, `cacheStorage`, `outboxStorage`, `createPhotoPart`, `clock` and `limits`.
 * `workspaceStore` holds a new workspace whenever the user, membership or role changes.
 */
export function createDevice(dependencies) {
  const session = createSession(dependencies);
  const buildWorkspace = () => createWorkspace({ ...dependencies, session });
  const workspaceStore = createStore(buildWorkspace);

  session.store.subscribe((profile, previousProfile) => {
    if (getScopeKey(profile) === getScopeKey(previousProfile)) return;
    const previousClosed = workspaceStore.getState().close();
    const workspace = buildWorkspace();
    workspace.open(previousClosed);
    workspaceStore.setState(workspace, true);
  });

  return { session, workspaceStore, getWorkspace: workspaceStore.getState };
}
