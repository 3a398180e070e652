const TEST_MESSAGE = {
  title: 'Installments are overdue',
  body: 'See who is late and send a reminder.',
  path: '/recovery?tab=overdue',
};

/** A PushProvider with no vendor. It records its `calls`, and fires a test message on registration. */
export function createLocalPush() {
  const handlers = new Set();
  const calls = [];

  function fireMessage(message) {
    for (const handler of handlers) handler(message);
  }

  async function registerDevice() {
    calls.push('registerDevice');
    fireMessage(TEST_MESSAGE);
    return true;
  }

  function onMessage(handler) {
    calls.push('onMessage');
    handlers.add(handler);
    return () => handlers.delete(handler);
  }

  return { registerDevice, onMessage, fireMessage, calls };
}
