import assert from 'node:assert/strict';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { waitUntil } from '../../backend/testing/waitUntil.js';

/** Kills a process of `pool` `repeatCount` times at a random point of each of `operations`. */
export async function killDuringOperations(pool, operations, { repeatCount, random, signal }) {
  for (const operation of random.shuffleItems(Array(repeatCount).fill(operations).flat())) {
    const [handle] = await once(pool.events, operation, { signal });
    await sleep(random.drawNumber(0, pool.durationsMs[operation] ?? 0));
    assert.equal(await pool.replaceProcess(handle, 'SIGKILL'), 'SIGKILL');
  }
}

/** Stops PostgreSQL for `downtimeMs` during a confirmation. Every process must survive. */
export async function restartDatabase(
  { cluster, apiPool, workerPool },
  { mode, downtimeMs, signal },
) {
  const apis = [...apiPool.readyProcesses];
  const processes = [...apis, ...workerPool.readyProcesses];
  const getHealthStatus = async (api) => (await api.anonymous.get('/health')).status;

  await once(apiPool.events, 'POST /reports/:id/confirm', { signal });
  await cluster.stop(mode);
  for (const api of apis) assert.equal(await getHealthStatus(api), 503);
  await sleep(downtimeMs);
  await cluster.start();
  for (const api of apis) await waitUntil(async () => (await getHealthStatus(api)) === 200);
  for (const { hasExited, output } of processes) assert.ok(!hasExited, output.slice(-2000));
}
