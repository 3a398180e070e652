import AsyncStorage from '@react-native-async-storage/async-storage';
import { STORAGE_LIMITS } from '../config/storageLimits';
import { apiClient } from '../services/api.js';
import { cacheStorage } from '../services/cacheStorage';
import { createPhotoPart } from '../services/photoPart';
import { systemClock } from '../services/systemClock.js';
import { tokenStorage } from '../services/tokenStorage';
import { createDevice } from './createDevice.js';

export const DEVICE_DEPENDENCIES = {
  api: apiClient,
  tokenStorage,
  cacheStorage,
  outboxStorage: AsyncStorage,
  createPhotoPart,
  clock: systemClock,
  limits: STORAGE_LIMITS,
};

/** The app's one data layer. */
export const device = createDevice(DEVICE_DEPENDENCIES);
