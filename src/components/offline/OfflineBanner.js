import { useIsOnline } from '../../hooks/useIsOnline.js';
import { Notice } from '../Notice.js';

export function OfflineBanner() {
  return useIsOnline() ? null : <Notice tone="warning" title="Offline" className="rounded-none" />;
}
