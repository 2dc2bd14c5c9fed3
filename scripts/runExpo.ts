import { execFileSync } from 'node:child_process';

/** Runs an Expo CLI command offline and without `.env`. Throws when the command fails. */
export function runExpo(
  projectDirectory: string,
  cliArguments: string[],
  environment: Record<string, string> = {},
): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: projectDirectory,
    stdio: 'inherit',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...environment,
    },
  });
}
