import { AxiosError } from 'axios';
import { createApiClient } from './apiClient';
import { createConnectivity } from './connectivity';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const OFFLINE_ERROR = {
  isOffline: true,
  status: null,
  message: expect.stringMatching(/^You're offline/),
};

/** A client whose requests stay open until the test calls `sendResponse`. */
function createClient() {
  const calls = [];
  const adapter = (config) =>
    new Promise((resolve, reject) => {
      config.signal.addEventListener('abort', () => reject(new AxiosError('Aborted')));
      calls.push({ config, resolve, reject });
    });
  const services = {
    httpOptions: { adapter, baseURL: 'https://api.example.com' },
    filePicker: { createFormDataPart: ({ name }) => new File([], name) },
    fileSharing: { downloadFile: jest.fn(async () => 'file:///export.zip'), shareFile: jest.fn() },
  };
  const options = {
    services,
    connectivity: createConnectivity(),
    getToken: jest.fn(() => 'token-1'),
    onUnauthorized: jest.fn(),
  };

  async function getLastCall() {
    await jest.advanceTimersByTimeAsync(0);
    return calls.at(-1);
  }

  async function sendResponse(status, data, headers = {}) {
    const { config, resolve, reject } = await getLastCall();
    const response = { status, data, headers };
    if (status === 200) resolve(response);
    else reject(new AxiosError('Failed', undefined, config, null, response));
  }

  return { ...options, api: createApiClient(options), getLastCall, sendResponse };
}

const catchError = (promise) => promise.catch((error) => error);

test('sends the bearer token and resolves to the body', async () => {
  const { api, getLastCall, sendResponse } = createClient();
  const result = api.get('/me');
  await sendResponse(200, { id: 1 });
  expect(await result).toEqual({ id: 1 });
  expect((await getLastCall()).config.headers.Authorization).toBe('Bearer token-1');
});

test("rejects with the server's message and field errors", async () => {
  const { api, sendResponse } = createClient();
  const body = { code: 'invalid_input', message: 'Check it.', fieldErrors: { email: 'Check it.' } };
  const result = catchError(api.put('/me'));
  await sendResponse(400, body);
  expect(await result).toMatchObject({ ...body, status: 400, isOffline: false });
});

test("does not show a proxy's error page", async () => {
  const { api, sendResponse } = createClient();
  const result = catchError(api.get('/me'));
  await sendResponse(502, '<html>Bad Gateway</html>');
  expect((await result).message).toMatch(/^Something went wrong on our side/);
});

test('reports offline after 15 seconds, until the next response', async () => {
  const { api, connectivity, sendResponse } = createClient();
  const result = catchError(api.get('/me'));
  await jest.advanceTimersByTimeAsync(14_999);
  expect(connectivity.store.getState().isOffline).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(await result).toMatchObject(OFFLINE_ERROR);
  expect(connectivity.store.getState().isOffline).toBe(true);

  await Promise.all([api.get('/me'), sendResponse(200, {})]);
  expect(connectivity.store.getState().isOffline).toBe(false);
});

test('times an upload from its last progress', async () => {
  const { api, getLastCall } = createClient();
  const onProgress = jest.fn();
  const fields = { collectedOn: '2027-01-05', labName: null };
  const result = catchError(
    api.upload('/reports', { fields, files: [{ name: 'a.jpg' }, { name: 'b.jpg' }], onProgress }),
  );
  const { config } = await getLastCall();
  expect([...config.data.keys()]).toEqual(['collectedOn', 'file', 'file']);

  for (const progress of [0.2, 0.4, 0.6]) {
    await jest.advanceTimersByTimeAsync(14_000);
    config.onUploadProgress({ progress });
  }
  expect(config.signal.aborted).toBe(false);
  expect(onProgress.mock.calls).toEqual([[0.2], [0.4], [0.6]]);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await result).toMatchObject(OFFLINE_ERROR);
});

test('does not treat a cancelled call as offline', async () => {
  const { api, connectivity } = createClient();
  const controller = new AbortController();
  const result = catchError(api.get('/me', { signal: controller.signal }));
  controller.abort();
  expect(await result).toMatchObject({ code: 'cancelled', isOffline: false });
  expect(connectivity.store.getState().isOffline).toBe(false);
});

test.each([
  ['token-1', 1],
  ['token-2', 0],
])('with %s current, a 401 for token-1 ends the session %i times', async (token, expectedCount) => {
  const { api, getToken, onUnauthorized, sendResponse } = createClient();
  const result = catchError(api.get('/me'));
  getToken.mockReturnValue(token);
  await Promise.all([result, sendResponse(401, {})]);
  expect(onUnauthorized).toHaveBeenCalledTimes(expectedCount);
});

test('converts an image to a data URI', async () => {
  const { api, sendResponse } = createClient();
  const result = api.getDataUri('/crop');
  await sendResponse(200, Uint8Array.of(0xff, 0xd8, 0xff).buffer, { 'content-type': 'image/jpeg' });
  expect(await result).toBe('data:image/jpeg;base64,/9j/');
});

describe('downloadAndShare', () => {
  const FILE = { fileName: 'export.zip', mimeType: 'application/zip' };

  test('downloads with the token, then shares the file', async () => {
    const { api, services } = createClient();
    await api.downloadAndShare('/export/1/file', FILE);
    expect(services.fileSharing.downloadFile.mock.lastCall).toMatchObject([
      {
        url: 'https://api.example.com/export/1/file',
        headers: { Authorization: 'Bearer token-1' },
      },
    ]);
    expect(services.fileSharing.shareFile).toHaveBeenCalledWith({
      ...FILE,
      uri: 'file:///export.zip',
    });
  });

  test("rejects with the server's reason for a refusal", async () => {
    const { api, services, sendResponse } = createClient();
    services.fileSharing.downloadFile.mockRejectedValue({ response: { status: 410 } });
    const result = catchError(api.downloadAndShare('/export/1/file', FILE));
    await sendResponse(410, { code: 'expired', message: 'This export has expired.' });
    expect((await result).message).toBe('This export has expired.');
    expect(services.fileSharing.shareFile).not.toHaveBeenCalled();
  });
});
