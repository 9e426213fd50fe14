import { createDeployment } from '../../backend/testing/deployment.js';
import { startPostgresCluster } from './postgresCluster.js';

/** A deployment on a `cluster` of its own, which is closed after `test`. */
export async function createIsolatedDeployment(test) {
  const cluster = await startPostgresCluster();
  const deployment = await createDeployment(cluster.databaseUrl);
  test.after(() => deployment.close());
  return { ...deployment, cluster };
}
