import { useEffect } from 'react';
import { loadSlideAnimation } from '../components/SlideIn.js';

/** The Android bundle holds every screen and asset, so only the animation is left to load. */
export function usePrefetch() {
  useEffect(() => {
    loadSlideAnimation();
  }, []);
}
