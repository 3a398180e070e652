/**
 * The app's interface to a push vendor. An entry point passes one to `App` as `services.push`.
 *
 * @typedef {object} PushProvider
 * @property {() => Promise<boolean>} registerDevice Asks for permission and registers this device.
 *   Resolves with false if the user refuses.
 * @property {(handler: (message: PushMessage) => void) => () => void} onMessage Calls `handler` for
 *   each message that arrives while the app is open. Returns a function that unsubscribes.
 *
 * @typedef {object} PushMessage
 * @property {string} title
 * @property {string} [body]
 * @property {string} [path] The portal path of the screen to open, such as `/recovery?tab=overdue`.
 */

/** Returns the path of the screen that `message` opens, or null if it names none. */
export function getMessagePath({ path }) {
  return typeof path === 'string' && path.startsWith('/') ? path : null;
}
