import { EventEmitter } from 'node:events';

/** Tells this process's listeners that a business has a new activity position. */
export function createChangeFeed() {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    publish: (businessId) => emitter.emit(businessId),
    subscribe(businessId, listener) {
      emitter.on(businessId, listener);
      return () => emitter.off(businessId, listener);
    },
  };
}
