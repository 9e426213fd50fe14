import { execFile, execFileSync } from 'node:child_process';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import { chown, mkdtemp, readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import getPort from 'get-port';

const DEBIAN_DIRECTORY = '/usr/lib/postgresql';

/** Debian keeps the server's programs off the PATH. */
function findProgram(name) {
  if (!existsSync(DEBIAN_DIRECTORY)) return name;
  const version = Math.max(...readdirSync(DEBIAN_DIRECTORY));
  return path.join(DEBIAN_DIRECTORY, String(version), 'bin', name);
}

/** PostgreSQL refuses to run as root. */
function getOwner() {
  if (process.getuid() !== 0) return null;
  const readId = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: readId('-u'), gid: readId('-g') };
}

/** Starts a new cluster on loopback, which is stopped and deleted when this process exits. */
export async function startPostgresCluster() {
  const directory = await mkdtemp(path.join(tmpdir(), 'seedleaf-cluster-'));
  const owner = getOwner();
  if (owner) await chown(directory, owner.uid, owner.gid);
  const port = await getPort({ host: '127.0.0.1' });
  const env = { PATH: process.env.PATH, PGDATA: path.join(directory, 'data'), PGPORT: port };
  const options = { ...owner, env, cwd: directory };
  const runProgram = (name, ...args) => promisify(execFile)(findProgram(name), args, options);
  const start = () => runProgram('pg_ctl', 'start', '-l', 'log', '-o', `-h 127.0.0.1 -k ''`);

  process.once('exit', () => {
    if (existsSync(path.join(env.PGDATA, 'postmaster.pid'))) {
      execFileSync(findProgram('pg_ctl'), ['stop', '-m', 'immediate'], options);
    }
    rmSync(directory, { recursive: true });
  });
  await runProgram('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  await start();

  return {
    start,
    /** `mode` is `fast`, or `immediate` for a crash. */
    stop: (mode) => runProgram('pg_ctl', 'stop', '-m', mode),
    readLog: () => readFile(path.join(directory, 'log'), 'utf8'),
    databaseUrl: `postgres://postgres@127.0.0.1:${port}/postgres`,
  };
}
