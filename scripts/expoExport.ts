import { execFileSync } from 'node:child_process';

/** Exports an Expo project in production mode, without touching the internet. */
export function expoExport(
  project: string,
  outputDir: string,
  args: string[],
  env: Record<string, string> = {},
) {
  console.log(`Exporting to ${project}/${outputDir}`);
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--output-dir', outputDir, ...args],
    {
      cwd: project,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    },
  );
}
