import { waitUntil } from '../../backend/testing/waitUntil.js';

/** The refusal that a repeated request receives when its unanswered attempt did commit. */
const ALREADY_COMMITTED_STATUSES = {
  'POST /review/protocols/:id/approve': 409,
  'DELETE /reports/:id': 404,
  'DELETE /me': 401,
};

/**
 * Spreads requests over `apiPool`, on whose `events` it announces each by route. Like the app, it
 * repeats a request only after a lost connection or a 5xx, so an acknowledged write is sent once.
 */
export function createLoadBalancer({ readyProcesses, events, durationsMs }) {
  const counts = { requestCount: 0, repeatCount: 0 };

  async function sendAttempt(route, request) {
    const api = [...readyProcesses][counts.requestCount++ % readyProcesses.size];
    if (!api) return null;
    // Many client addresses keep the load below the rate limits per network.
    const headers = { 'x-forwarded-for': `127.0.1.${counts.requestCount % 256}` };
    const startTime = performance.now();
    events.emit(route, api);
    const response = await api.sendRequest({ ...request, headers }).catch(() => null);
    if (!response || response.status >= 500) {
      counts.repeatCount += 1;
      return null;
    }
    durationsMs[route] = performance.now() - startTime;
    return response;
  }

  async function sendRequest(request) {
    const route = `${request.method} ${request.url.replace(/[\da-f-]{36}/, ':id')}`;
    const firstResponse = await sendAttempt(route, request);
    if (firstResponse) return firstResponse;
    const response = await waitUntil(() => sendAttempt(route, request), { intervalMs: 250 });
    if (route === 'POST /auth/signup' && response.body.code === 'email_taken') {
      return sendRequest({ ...request, url: '/auth/signin' });
    }
    return response.status === ALREADY_COMMITTED_STATUSES[route] ? { status: 200 } : response;
  }

  return { sendRequest, counts };
}
