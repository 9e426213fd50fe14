import assert from 'node:assert/strict';
import { z } from 'zod';

/** Fails any 2xx JSON response of `app` that lacks a declared field or has an undeclared one. */
export function registerResponseCheck(app) {
  app.addHook('onSend', async (request, reply, payload) => {
    const isJson = reply.getHeader('content-type')?.startsWith('application/json');
    if (reply.statusCode >= 300 || !isJson) return;
    const { url, schema } = request.routeOptions;
    const label = `${request.method} ${url} response ${reply.statusCode}`;
    const responseSchema = schema?.response?.[reply.statusCode];
    assert.ok(responseSchema, `${label} has no schema`);
    const body = JSON.parse(payload);
    const { data, error } = responseSchema.safeParse(body);
    if (error) assert.fail(`${label} does not match its schema:\n${z.prettifyError(error)}`);
    assert.deepEqual(body, data);
  });
}
