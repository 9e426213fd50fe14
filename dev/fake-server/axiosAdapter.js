import { AxiosError, CanceledError } from 'axios';

const createNetworkError = (config) =>
  new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

function waitForLatency(latencyMs, signal) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, latencyMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new CanceledError());
    });
  });
}

function buildRequest({ method, url, params = {}, headers, data }) {
  const definedParams = Object.entries(params).filter(([, value]) => (value ?? null) !== null);
  const search = new URLSearchParams(definedParams).toString();
  return {
    method: method.toUpperCase(),
    url: search ? `${url}?${search}` : url,
    token: headers.get('Authorization')?.replace('Bearer ', ''),
    body: typeof data === 'string' ? JSON.parse(data) : data,
  };
}

/** An axios adapter that reaches the fake `server` through the faults of `server.switches`. */
export function createAxiosAdapter(server) {
  return async (config) => {
    const { latencyMs, isOffline, errorStatus, dropsResponses } = server.switches;
    if (isOffline) throw createNetworkError(config);

    const request = buildRequest(config);
    server.requests.push({ method: request.method, url: request.url, body: request.body });
    config.onUploadProgress?.({ progress: 1 });
    const { status, headers, body } = errorStatus
      ? { status: errorStatus, headers: {}, body: '' }
      : await server.handleRequest(request).catch((error) => {
          // The app would report this as being offline, which would hide the faulty handler.
          console.error(`The fake server failed on ${request.method} ${request.url}.`, error);
          throw error;
        });
    if (latencyMs > 0) await waitForLatency(latencyMs, config.signal);
    if (dropsResponses) throw createNetworkError(config);

    const response = { status, headers, data: body, config };
    if (config.validateStatus(status)) return response;
    throw new AxiosError(`Request failed with status ${status}`, undefined, config, null, response);
  };
}
