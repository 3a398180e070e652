import { create as createAxios, getAdapter } from 'axios';

const sendOverHttp = getAdapter('http');

// A fault takes `send`, which delivers the request to the server, and returns a response or throws.

export async function loseRequest() {
  throw new Error('The request was lost');
}

export async function loseResponse(send) {
  await send();
  throw new Error('The response was lost');
}

export async function repeatRequest(send) {
  const [, response] = await Promise.all([send(), send()]);
  return response;
}

export function respondWith(status, data, contentType = 'application/json') {
  return async () => ({ status, data, headers: { 'content-type': contentType } });
}

/** One device's connection to the server at `apiUrl`. `requests` lists `METHOD /path` of each try. */
export function createTestNetwork(apiUrl) {
  const plannedFaults = [];

  function takePlannedFault(request) {
    const index = plannedFaults.findIndex((planned) => planned.request === request);
    return index < 0 ? undefined : plannedFaults.splice(index, 1)[0].fault;
  }

  function sendRequest(config) {
    const request = `${config.method.toUpperCase()} ${config.url}`;
    network.requests.push(request);
    const fault = network.isConnected ? network.chooseFault(request) : loseRequest;
    const send = () => sendOverHttp(config);
    return fault ? fault(send) : send();
  }

  const network = {
    isConnected: true,
    requests: [],
    chooseFault: takePlannedFault,
    /** Applies `fault` to the next `request`, such as `POST /payments`. */
    planFault: (request, fault) => plannedFaults.push({ request, fault }),
    countRequests: (request) => network.requests.filter((sent) => sent === request).length,
    /** `wrapAdapter` may intercept the axios adapter. */
    createHttpClient: (wrapAdapter) =>
      createAxios({ baseURL: apiUrl, proxy: false, adapter: wrapAdapter(sendRequest) }),
  };
  return network;
}
