/** Keeps the time that a device reports for a queued entry, unless its clock runs ahead. */
export function resolveDeviceTime(deviceTime, now) {
  return deviceTime && new Date(deviceTime) < now ? new Date(deviceTime) : now;
}
