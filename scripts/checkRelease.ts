// Exports the release entry for all three platforms, and fails if anything but the app is in it.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expoExport } from './expoExport';

const OUTPUT = 'dist/release';
const NOT_FOR_RELEASE = /^\/?(dev|test|scripts|server)\//;

// Bytecode adds nothing to this check, and its compiler does not run on Arm Linux.
expoExport('.', OUTPUT, ['--platform', 'all', '--source-maps', '--no-bytecode']);

for (const platform of ['ios', 'android', 'web']) {
  const folder = path.join(OUTPUT, '_expo/static/js', platform);
  const modules = readdirSync(folder)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file): string[] => JSON.parse(readFileSync(path.join(folder, file), 'utf8')).sources);
  const strays = modules.filter((module) => NOT_FOR_RELEASE.test(module));
  // Proves that paths have the form that the pattern expects.
  if (!modules.some((module) => /^\/?app\/App\.tsx$/.test(module)))
    throw new Error(`The ${platform} source map does not list the app`);
  if (strays.length > 0) throw new Error(`The ${platform} release holds ${strays.join(', ')}`);
  console.log(`${platform}: ${modules.length} modules, none from dev/, test/, scripts/ or server/`);
}
