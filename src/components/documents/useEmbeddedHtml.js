import { embedAssets, findLogoFileId } from '@qistwar/core/documents/embedAssets.js';
import { useEffect, useState } from 'react';
import { useQuery } from '../../hooks/useQuery.js';
import { loadFontUri } from '../../services/loadFontUri';

/**
 * Adds a document's fonts and logo, and returns `{ data, error, refresh }` as a query does. A logo
 * that cannot be loaded is left out, so that the document still prints offline.
 */
export function useEmbeddedHtml(html) {
  const logoFileId = findLogoFileId(html);
  const logoQuery = useQuery(`/logos/${logoFileId}`, undefined, { enabled: logoFileId !== null });
  const isLogoLoading = logoQuery.isLoading;
  const logoDataUri = logoQuery.data?.dataUri;
  const [result, setResult] = useState({});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (isLogoLoading) return undefined;
    let isCurrent = true;
    embedAssets(html, { loadFontUri, logoDataUri }).then(
      (data) => isCurrent && setResult({ data }),
      (error) => isCurrent && setResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [html, isLogoLoading, logoDataUri, attemptCount]);

  return { ...result, refresh: () => setAttemptCount((count) => count + 1) };
}
