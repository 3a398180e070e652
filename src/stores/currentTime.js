import { device } from './device.js';

/** The present instant, corrected by the server's time if the device's clock is wrong. */
export const getCurrentTime = () => device.getWorkspace().clock.now();
