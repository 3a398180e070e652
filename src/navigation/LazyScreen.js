import { useEffect, useState } from 'react';
import { ErrorBoundary } from '../components/shell/ErrorBoundary.js';
import { ScreenFailure } from '../components/shell/ScreenFailure.js';
import { Skeleton } from '../components/Skeleton.js';
import { View } from '../components/View';
import { fetchScreen, getCachedScreen } from './screenCache.js';

/**
 * Renders a route's screen once its module has loaded. Unlike React.lazy it can retry a failed
 * download, and it shows a prefetched screen in the first frame.
 */
export function LazyScreen({ loadScreen, navigation, route }) {
  const { name } = route;
  const [{ LoadedScreen, error }, setResult] = useState({ LoadedScreen: getCachedScreen(name) });

  useEffect(() => {
    if (LoadedScreen || error) return;
    fetchScreen({ name, loadScreen }).then(
      (screen) => setResult({ LoadedScreen: screen }),
      (loadError) => {
        console.error(loadError);
        setResult({ error: loadError });
      },
    );
  }, [LoadedScreen, error, name, loadScreen]);

  if (error) {
    return (
      <ScreenFailure
        title="This page did not load"
        message="Check your internet connection."
        onRetry={() => setResult({})}
      />
    );
  }
  if (!LoadedScreen) {
    return (
      <View className="p-5">
        <Skeleton />
      </View>
    );
  }
  return (
    <ErrorBoundary>
      <LoadedScreen navigation={navigation} route={route} />
    </ErrorBoundary>
  );
}
