import { create as createAxios } from 'axios';
import { fromByteArray } from 'base64-js';
import { ApiError, createApiError } from './apiError';
import { startIdleTimeout } from './idleTimeout';

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * The app's only HTTP client. Calls resolve to the response body and reject with an ApiError.
 * `onUnauthorized` runs when the server refuses the token that `getToken` still returns.
 */
export function createApiClient({ services, connectivity, getToken, onUnauthorized }) {
  const { filePicker, fileSharing, httpOptions } = services;
  const http = createAxios(httpOptions);

  /** Applies the token, timeout and error rules to `transfer`, which resolves to the body. */
  async function runTransfer(transfer, signal) {
    const token = getToken?.();
    const timeout = startIdleTimeout(REQUEST_TIMEOUT_MS, signal);
    try {
      const body = await transfer({
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        signal: timeout.signal,
        onProgress: timeout.restart,
      });
      connectivity.setOffline(false);
      return body;
    } catch (cause) {
      if (signal?.aborted) throw new ApiError({ code: 'cancelled', message: cause.message });
      const error = createApiError(cause.response);
      connectivity.setOffline(error.isOffline);
      if (error.status === 401 && token && token === getToken()) onUnauthorized();
      throw error;
    } finally {
      timeout.stop();
    }
  }

  function sendRequest(config) {
    return runTransfer(async ({ headers, signal, onProgress }) => {
      const response = await http.request({
        ...config,
        headers: { ...headers, ...config.headers },
        signal,
        onUploadProgress:
          config.onUploadProgress &&
          ((event) => {
            onProgress();
            config.onUploadProgress(event);
          }),
      });
      return response.data;
    }, config.signal);
  }

  return {
    get: (url, { params, signal } = {}) => sendRequest({ url, params, signal }),
    post: (url, data = {}) => sendRequest({ method: 'POST', url, data }),
    put: (url, data = {}) => sendRequest({ method: 'PUT', url, data }),
    patch: (url, data = {}) => sendRequest({ method: 'PATCH', url, data }),
    delete: (url, data) => sendRequest({ method: 'DELETE', url, data }),

    upload(url, { fields, files, onProgress, signal }) {
      const data = new FormData();
      for (const [name, value] of Object.entries(fields)) {
        if (value !== null && value !== undefined) data.append(name, value);
      }
      for (const file of files) data.append('file', filePicker.createFormDataPart(file));
      return sendRequest({
        method: 'POST',
        url,
        data,
        signal,
        // Android refuses FormData under axios's default content type.
        headers: { 'Content-Type': 'multipart/form-data' },
        onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
      });
    },

    /** Keeps a private image out of the platform's disk cache of images. */
    getDataUri(url) {
      return runTransfer(async ({ headers, signal }) => {
        const response = await http.get(url, { headers, signal, responseType: 'arraybuffer' });
        const base64 = fromByteArray(new Uint8Array(response.data));
        return `data:${response.headers['content-type']};base64,${base64}`;
      });
    },

    async downloadAndShare(url, { fileName, mimeType }) {
      const uri = await runTransfer((options) =>
        fileSharing.downloadFile({ url: http.getUri({ url }), fileName, ...options }),
      ).catch(async (error) => {
        // The native download drops the body of a refusal. Repeating the call yields its message.
        if (error.status > 401 && error.status < 500) await sendRequest({ url });
        throw error;
      });
      await fileSharing.shareFile({ uri, fileName, mimeType });
    },
  };
}
