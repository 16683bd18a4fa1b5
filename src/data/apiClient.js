import axios from 'axios';
import { clearAccessToken, getAccessToken } from './accessToken.js';
import { createUnreachableError, parseErrorBody } from './apiError.js';
import { setIsOffline } from './connectivity.js';

const REQUEST_TIMEOUT_MS = 15_000;
const UNAUTHORIZED_STATUS = 401;

/**
 * The axios instance for the Rotunda server. It sends the bearer token and rejects with an
 * ApiError, or with axios's CanceledError after an abort.
 */
export const apiClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

export function setApiUrl(url) {
  apiClient.defaults.baseURL = url.replace(/\/+$/, '');
}

export function getApiUrl() {
  return apiClient.defaults.baseURL;
}

/** Resolves to the body of `GET path`. */
export async function fetchJson(path, config) {
  const response = await apiClient.get(path, config);
  return response.data;
}

function getAuthorizationHeader() {
  return `Bearer ${getAccessToken()}`;
}

function addAuthorization(config) {
  if (getAccessToken()) config.headers.Authorization = getAuthorizationHeader();
  return config;
}

function handleResponse(response) {
  setIsOffline(false);
  return response;
}

async function handleFailure(error) {
  if (axios.isCancel(error) || !axios.isAxiosError(error)) throw error;
  const { response, config } = error;
  setIsOffline(!response);
  if (!response) throw createUnreachableError();

  // A late 401 for an earlier token must not sign out the user who has signed in since.
  const usedCurrentToken = config.headers.Authorization === getAuthorizationHeader();
  if (response.status === UNAUTHORIZED_STATUS && usedCurrentToken) await clearAccessToken();
  throw parseErrorBody(response.data, response.headers['retry-after']);
}

apiClient.interceptors.request.use(addAuthorization);
apiClient.interceptors.response.use(handleResponse, handleFailure);
