import { create as createAxios } from 'axios';
import { DEVICE_HEADERS } from '../config/deviceHeaders';
import { SERVER_URL } from '../config/serverUrl';
import { createApiClient } from './createApiClient.js';
import { tokenStorage } from './tokenStorage';

export const httpClient = createAxios({ baseURL: `${SERVER_URL}/api`, headers: DEVICE_HEADERS });

export const apiClient = createApiClient({ http: httpClient, tokenStorage });

/** Takes `{ method, path, params, body, ...axiosOptions }`; returns the body or throws ApiError. */
export const requestApi = apiClient.request;
