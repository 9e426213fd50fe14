const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

/** A client with one function per HTTP method over `sendRequest({ method, url, token, body })`. */
export function createApiClient(sendRequest, account = {}) {
  const client = { ...account };
  for (const method of METHODS) {
    client[method] = (url, body) =>
      sendRequest({ method: method.toUpperCase(), url, token: client.token, body });
  }
  return client;
}

/** Returns a `sendRequest` that calls the Fastify `app` without a socket. */
export function createInjector(app) {
  return async ({ method, url, token, body }) => {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    const response = await app.inject({ method, url, headers, body });
    const isJson = response.headers['content-type']?.startsWith('application/json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.rawPayload,
    };
  };
}

/** Resolves to the body of a 2xx response, and rejects for any other. */
export async function expectSuccess(pendingResponse) {
  const { status, body } = await pendingResponse;
  if (status >= 300) throw new Error(`Expected 2xx, received ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Returns a `sendRequest` that calls the server at `baseUrl` over HTTP. */
export function createHttpSender(baseUrl) {
  return async ({ method, url, token, body, headers }) => {
    const isJsonBody = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + url, {
      method,
      headers: {
        ...headers,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJsonBody && { 'content-type': 'application/json' }),
      },
      body: isJsonBody ? JSON.stringify(body) : body,
    });
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  };
}
