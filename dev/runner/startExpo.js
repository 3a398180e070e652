import { fork } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { ConfigError } from '../../server/config.js';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanAddress) throw new ConfigError(['--lan needs a network that the phone is also on.']);
  return lanAddress.address;
}

/** Starts Metro on the dev/ workspace and returns its process. It proxies /api to `backendUrl`. */
export function startExpo({ port, backendUrl, isOnLan }) {
  const host = isOnLan ? findLanAddress() : 'localhost';
  return fork(EXPO_CLI_PATH, ['start', 'dev', '--port', port, isOnLan ? '--lan' : '--localhost'], {
    env: {
      ...process.env,
      DEV_API_URL: backendUrl,
      DEV_SERVER_URL: `http://${host}:${port}`,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Headless mode downloads no debugger and announces nothing, but also prints no QR code.
      EXPO_UNSTABLE_HEADLESS: isOnLan ? '0' : '1',
      // The portal prefetches every screen, which would otherwise be one Metro build each.
      EXPO_NO_METRO_LAZY: '1',
    },
  });
}
