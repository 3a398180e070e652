import AsyncStorage from '@react-native-async-storage/async-storage';
import { restoreFormBackup } from '../stores/formBackup.js';

const HAS_LAUNCHED_KEY = 'hasLaunched';

/** Records this launch and returns `{ isFirstLaunch, path }`, which decide the first screen. */
export async function registerLaunch() {
  const isFirstLaunch = (await AsyncStorage.getItem(HAS_LAUNCHED_KEY)) === null;
  if (isFirstLaunch) await AsyncStorage.setItem(HAS_LAUNCHED_KEY, 'true');
  const formBackup = await restoreFormBackup();
  return { isFirstLaunch, path: formBackup?.path ?? '/' };
}

/** The path to open after the next sign-in. A phone has no address bar, and starts at Home. */
export const getReturnPath = () => '/';
