import AsyncStorage from '@react-native-async-storage/async-storage';

const HAS_LAUNCHED_KEY = 'hasLaunched';

/** Records this launch and returns `{ isFirstLaunch, path }`, which decide the first screen. */
export async function registerLaunch() {
  const isFirstLaunch = (await AsyncStorage.getItem(HAS_LAUNCHED_KEY)) === null;
  if (isFirstLaunch) await AsyncStorage.setItem(HAS_LAUNCHED_KEY, 'true');
  return { isFirstLaunch, path: '/' };
}
