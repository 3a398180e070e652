import { device } from './device.js';

/**
 * Saves `{ method = 'post', path, body, label?, ...axiosOptions }` and returns the response body, or
 * throws ApiError. Local photos in `…Url` fields are uploaded first. An Outbox operation that
 * cannot be sent now resolves with a provisional record marked `isPending`; `label` names it in
 * the Outbox list.
 */
export function saveChange(change) {
  return device.getWorkspace().saveChange(change);
}
