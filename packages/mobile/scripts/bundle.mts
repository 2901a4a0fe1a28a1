// Builds the Android and iOS release bundles with Metro, checks their modules
// and compiles them to Hermes bytecode. It needs no SDK and no settings.
// Arguments, such as `--max-workers 2`, are passed to `react-native bundle`.

import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { z } from 'zod';
import { findBundleProblems } from './bundleSources';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '..');
const WORKSPACE_DIRECTORY = path.resolve(APP_DIRECTORY, '../..');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'build');

const HERMESC_PATH_BY_HOST: Partial<Record<string, string>> = {
  'darwin-arm64': 'hermesc/osx-bin/hermesc',
  'darwin-x64': 'hermesc/osx-bin/hermesc',
  'linux-x64': 'hermesc/linux64-bin/hermesc',
  'win32-x64': 'hermesc/win64-bin/hermesc.exe',
};

const runCommand = promisify(execFile);
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function resolvePackageFile(packageName: string, filePath: string): string {
  const manifestPath = createRequire(import.meta.url).resolve(
    `${packageName}/package.json`
  );
  return path.join(path.dirname(manifestPath), filePath);
}

function printFileSize(filePath: string): void {
  const megabytes = (statSync(filePath).size / 1e6).toFixed(1);
  console.log(
    `${path.relative(WORKSPACE_DIRECTORY, filePath)}: ${megabytes} MB`
  );
}

/** Resolves to the bundle's path. */
async function buildBundle(platform: string): Promise<string> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, platform, 'main.jsbundle');
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  console.log(`Bundling for ${platform}...`);
  await runCommand(
    process.execPath,
    [
      resolvePackageFile('react-native', 'cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // Gradle and Xcode also leave minification to hermesc.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
      ...process.argv.slice(2),
    ],
    { cwd: APP_DIRECTORY }
  );
  printFileSize(bundlePath);
  return bundlePath;
}

function checkBundle(bundlePath: string): void {
  const { sources } = sourceMapSchema.parse(
    JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'))
  );
  const problems = findBundleProblems(
    sources.map(source => path.relative(WORKSPACE_DIRECTORY, source))
  );
  if (problems.length > 0) {
    throw new Error(`${bundlePath} ${problems.join('; ')}.`);
  }
}

async function compileBytecode(bundlePath: string): Promise<void> {
  const host = `${process.platform}-${process.arch}`;
  const hermescPath = HERMESC_PATH_BY_HOST[host];
  if (!hermescPath) {
    console.warn(`Bytecode skipped: hermes-compiler has no ${host} binary.`);
    return;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  await runCommand(resolvePackageFile('hermes-compiler', hermescPath), [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  printFileSize(bytecodePath);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
const bundlePaths = await Promise.all(['android', 'ios'].map(buildBundle));
for (const bundlePath of bundlePaths) {
  checkBundle(bundlePath);
  await compileBytecode(bundlePath);
}
