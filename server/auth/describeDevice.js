// The first match wins: every Chromium browser also claims to be Chrome, and Chrome to be Safari.
const BROWSER_NAME_BY_MARKER = {
  Edg: 'Edge',
  'OPR/': 'Opera',
  SamsungBrowser: 'Samsung Internet',
  Firefox: 'Firefox',
  Chrome: 'Chrome',
  Safari: 'Safari',
};
const SYSTEM_NAME_BY_MARKER = {
  Windows: 'Windows',
  Android: 'Android',
  iPhone: 'iPhone',
  iPad: 'iPad',
  Macintosh: 'Mac',
  CrOS: 'Chromebook',
  Linux: 'Linux',
};
const MAX_DEVICE_NAME_LENGTH = 60;

function findName(nameByMarker, userAgent) {
  return Object.entries(nameByMarker).find(([marker]) => userAgent.includes(marker))?.[1];
}

/** Names the device for the user's device list. The Android app sends its model in X-Device-Name. */
export function describeDevice(headers) {
  const userAgent = headers['user-agent'] ?? '';
  const browserName = findName(BROWSER_NAME_BY_MARKER, userAgent);
  if (!browserName) {
    const deviceName = headers['x-device-name']?.slice(0, MAX_DEVICE_NAME_LENGTH);
    return { deviceName: deviceName || 'Qistwar app', isBrowser: false };
  }
  const systemName = findName(SYSTEM_NAME_BY_MARKER, userAgent);
  return {
    deviceName: systemName ? `${browserName} on ${systemName}` : browserName,
    isBrowser: true,
  };
}
