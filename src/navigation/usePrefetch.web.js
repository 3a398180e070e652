import { useEffect } from 'react';
import { loadSlideAnimation } from '../components/SlideIn.js';
import { apiClient } from '../services/api.js';
import { loadViewShot } from '../services/exportPicture.web.js';
import { loadUrduFont } from '../styles/registerUrduFont.web.js';
import { fetchScreen } from './screenCache.js';

/**
 * Downloads what a browser tab must hold before it goes offline. Whatever a lost connection
 * interrupts is downloaded when the connection returns, or when it is first needed.
 */
export function usePrefetch({ tabRoutes, stackRoutes }) {
  useEffect(() => {
    function prefetchAssets() {
      const screens = [...tabRoutes, ...stackRoutes].map(fetchScreen);
      Promise.allSettled([...screens, loadSlideAnimation(), loadUrduFont(), loadViewShot()]);
    }
    prefetchAssets();
    return apiClient.store.subscribe(({ isOnline }, previous) => {
      if (isOnline && !previous.isOnline) prefetchAssets();
    });
  }, [tabRoutes, stackRoutes]);
}
