import { spawn } from 'node:child_process';
import { once } from 'node:events';

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
  // Without this, `expo start` downloads DevTools and advertises itself on the network.
  EXPO_UNSTABLE_HEADLESS: '1',
  // dev/package.json lists no dependencies, since it uses those of the repository root.
  EXPO_NO_WEB_SETUP: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** Runs an Expo CLI command offline and without `.env`, and resolves to its exit code. */
export async function runExpo(
  projectDirectory: string,
  cliArguments: string[],
  environment: Record<string, string> = {},
): Promise<number> {
  const child = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...cliArguments, projectDirectory],
    { stdio: 'inherit', env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment } },
  );
  process.once('SIGTERM', () => child.kill());
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}
