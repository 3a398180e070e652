const RECONNECT_DELAY_MS = 500;

/**
 * Keeps one connection of `pool` listening on `channel` from the first `start()` until `stop()`.
 * `onConnect` runs after every connection, since notifications sent before it are lost.
 */
export function createNotificationListener({ pool, channel, onPayload, onConnect }) {
  let isStopped = false;
  let connecting = null;
  let activeClient = null;
  let reconnectTimer = null;

  function disconnect() {
    // Destroyed, because back in the pool it would still be listening.
    activeClient?.release(true);
    activeClient = null;
    clearTimeout(reconnectTimer);
  }

  function scheduleReconnect() {
    disconnect();
    if (isStopped) return;
    reconnectTimer = setTimeout(() => {
      connecting = connect();
    }, RECONNECT_DELAY_MS);
  }

  async function connect() {
    try {
      const client = await pool.connect();
      activeClient = client;
      client.on('notification', ({ payload }) => onPayload(payload));
      client.on('error', () => client === activeClient && scheduleReconnect());
      await client.query(`LISTEN ${channel}`);
      onConnect();
    } catch {
      scheduleReconnect();
    }
  }

  function start() {
    if (!isStopped) connecting ??= connect();
  }

  async function stop() {
    isStopped = true;
    await connecting;
    disconnect();
  }

  return { start, stop };
}
