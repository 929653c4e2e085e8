/**
 * Builds the release JavaScript for Android and iOS into dist/, and checks that
 * Hermes compiles it, that it holds no development code and that it is small.
 */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_BYTES = 5_000_000;
const HERMESC_PATHS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const projectRoot = fileURLToPath(new URL('..', import.meta.url));
const require = createRequire(import.meta.url);

function resolvePackageFile(packageName: string, file: string): string {
  const manifestPath = require.resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), file);
}

function runCommand(executable: string, args: string[]): void {
  execFileSync(executable, args, {
    cwd: projectRoot,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Returns the path of the bundle. Its source map is `<path>.map`. */
function buildBundle(platform: string): string {
  const outputDirectory = path.join(projectRoot, 'dist', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  runCommand(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return bundlePath;
}

/** Returns the path of the bytecode file. */
function compileBytecode(bundlePath: string): string {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermesc has no build for platform ${process.platform}`);
  }
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(resolvePackageFile('hermes-compiler', `hermesc/${hermescPath}`), [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return bytecodePath;
}

function listDevSources(bundlePath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return sources
    .map(source =>
      path.relative(projectRoot, path.resolve(projectRoot, source)),
    )
    .filter(source => source.startsWith(`dev${path.sep}`));
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function reportFailure(platform: string, message: string): void {
  console.error(`${platform}: ${message}`);
  process.exitCode = 1;
}

for (const platform of PLATFORMS) {
  const bundlePath = buildBundle(platform);
  const bundleBytes = statSync(bundlePath).size;
  const bytecodeBytes = statSync(compileBytecode(bundlePath)).size;
  console.log(
    `${platform}: ${formatMegabytes(bundleBytes)} of JavaScript, ` +
      `${formatMegabytes(bytecodeBytes)} of Hermes bytecode`,
  );

  if (bundleBytes > MAX_BUNDLE_BYTES) {
    reportFailure(
      platform,
      `the bundle exceeds ${formatMegabytes(MAX_BUNDLE_BYTES)}`,
    );
  }
  for (const source of listDevSources(bundlePath)) {
    reportFailure(platform, `the bundle contains ${source}`);
  }
}
