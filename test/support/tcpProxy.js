import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards a loopback port to `host` and `port`. While it is stopped, the target appears down. */
export async function startTcpProxy({ host, port }) {
  const sockets = new Set();
  const listener = net.createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, net.connect(port, host), socket, () => sockets.delete(socket));
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = listener.address().port;

  async function stop() {
    listener.close();
    for (const socket of sockets) socket.destroy();
    await once(listener, 'close');
  }

  const restart = () => once(listener.listen(proxyPort, '127.0.0.1'), 'listening');

  return { port: proxyPort, stop, restart };
}
