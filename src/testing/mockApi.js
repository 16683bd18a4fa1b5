import { HTTP_STATUS_BY_ERROR_CODE } from '@rotunda/protocol/errorCodes.js';
import { AxiosError } from 'axios';
import { apiClient } from '../data/apiClient.js';

/** A response body that makes the request fail as it does without a network. */
export const NETWORK_FAILURE = Symbol('network failure');

/**
 * Replaces the transport of `apiClient`, and returns the array that collects its requests.
 *
 * @param {Record<string, unknown>} responses By route, such as 'GET /me': the response body, or a
 *   function from the request to it. A body of `{ error, message }` gets that error's status.
 * @returns {{ route: string, params?: object, body?: unknown, authorization?: string }[]}
 */
export function mockApi(responses) {
  const requests = [];

  apiClient.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = {
      route,
      params: config.params,
      body,
      authorization: config.headers.Authorization,
    };
    requests.push(request);
    if (!(route in responses)) throw new Error(`mockApi has no response for route "${route}"`);

    const data =
      typeof responses[route] === 'function' ? await responses[route](request) : responses[route];
    if (data === NETWORK_FAILURE) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = {
      data,
      status: HTTP_STATUS_BY_ERROR_CODE[data?.error] ?? 200,
      headers: {},
      config,
    };
    if (data?.error) {
      throw new AxiosError(data.message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };

  return requests;
}
