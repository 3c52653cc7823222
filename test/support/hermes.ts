import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';

const BINARY_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };

/** hermes-engine-cli ships no binary for Arm Linux. */
export const isHermesAvailable = process.platform !== 'linux' || process.arch === 'x64';

/** Bundles `source`, whose imports resolve from this directory, and returns its output on Hermes. */
export function runOnHermes(source: string) {
  const { outputFiles } = buildSync({
    stdin: { contents: source, resolveDir: __dirname },
    bundle: true,
    write: false,
    target: 'es2017',
  });
  const { code } = transformSync(outputFiles[0].text, {
    plugins: ['@babel/plugin-transform-classes', '@babel/plugin-transform-block-scoping'],
  });
  const packageDirectory = path.dirname(require.resolve('hermes-engine-cli/package.json'));
  const executable = path.join(packageDirectory, BINARY_DIRECTORIES[process.platform], 'hermes');
  return execFileSync(executable, ['-w', '-'], { input: code, encoding: 'utf8' }).trim();
}
