import { useEffect, useState } from 'react';
import { requestApi } from '../../services/api.js';

const POLL_INTERVAL_MS = 700;

/** Polls the running import that has `clientId`. `totalCount` is null until saving has begun. */
export function useImportProgress(clientId) {
  const [progress, setProgress] = useState({ savedCount: 0, totalCount: null });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    let timer = setTimeout(pollProgress, POLL_INTERVAL_MS);

    async function pollProgress() {
      try {
        setProgress(await requestApi({ path: `/imports/progress/${clientId}`, signal }));
      } catch {
        // The import's own request reports a failure; the bar keeps its last value.
      }
      if (!signal.aborted) timer = setTimeout(pollProgress, POLL_INTERVAL_MS);
    }

    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, [clientId]);

  return progress;
}
