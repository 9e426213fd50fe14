import { setTimeout as sleep } from 'node:timers/promises';

/** Polls `getValue` and resolves to its first truthy result. */
export async function waitUntil(getValue, { intervalMs = 50, timeoutMs = 120_000 } = {}) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(intervalMs);
  }
  throw new Error(`No truthy result within ${timeoutMs} ms from ${getValue}`);
}
