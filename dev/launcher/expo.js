import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const DEV_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

// With these, the Expo CLI sends no telemetry, downloads nothing and opens no window.
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Runs the Expo CLI on the app entry in `projectDirectory`, built to call the API at `apiUrl`. */
export function spawnExpo(args, { apiUrl, projectDirectory = DEV_DIRECTORY, stdout = 'ignore' }) {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
    stdio: ['ignore', stdout, 'inherit'],
  });
}

export async function exportApp(args, options) {
  const [exitCode] = await once(spawnExpo(['export', ...args], options), 'exit');
  if (exitCode !== 0) throw new Error(`expo export ${args.join(' ')} exited with ${exitCode}`);
}
