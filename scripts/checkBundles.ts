/**
 * Runs the steps of a release build that need no platform SDK: autolinking,
 * codegen, Metro and hermesc. The working directory must be the project root.
 */
import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'] as const;

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'e2e', '__tests__'];

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

const BYTES_PER_MEGABYTE = 1_000_000;

type Platform = (typeof PLATFORMS)[number];

type PlatformConfigs = Partial<Record<Platform, object | null>>;

/** The output of `react-native config`, which Gradle and CocoaPods consume. */
type AutolinkingConfig = {
  project: PlatformConfigs;
  dependencies: Record<string, { platforms: PlatformConfigs }>;
};

/** Returns stdout. Throws when the exit code is not zero. */
const runCommand = (executablePath: string, args: string[]): string =>
  execFileSync(executablePath, args, { encoding: 'utf8' });

const runReactNativeCli = (args: string[]): string =>
  runCommand(process.execPath, ['node_modules/react-native/cli.js', ...args]);

/** Returns the number of linked libraries. */
const checkAutolinking = (platform: Platform): number => {
  const config = JSON.parse(runReactNativeCli(['config'])) as AutolinkingConfig;
  assert(config.project[platform], `Autolinking found no ${platform} project`);

  const libraries = Object.entries(config.dependencies);
  for (const [name, { platforms }] of libraries) {
    assert(platforms[platform], `${name} is not autolinked on ${platform}`);
  }
  return libraries.length;
};

/** Returns the number of generated files. */
const runCodegen = (platform: Platform, outputDirectory: string): number => {
  runReactNativeCli([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  return readdirSync(outputDirectory, {
    recursive: true,
    withFileTypes: true,
  }).filter(entry => entry.isFile()).length;
};

/** Returns the paths of the bundled modules, relative to the project root. */
const buildBundle = (platform: Platform, bundlePath: string): string[] => {
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
  const sourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  return sourceMap.sources.map(source => path.relative('.', source));
};

const isDevelopmentModule = (modulePath: string): boolean =>
  DEVELOPMENT_DIRECTORIES.some(directory =>
    modulePath.startsWith(directory + path.sep),
  );

/** Returns the size of the bytecode in bytes. */
const compileBytecode = (bundlePath: string): number => {
  const hermescPath = HERMESC_PATHS[process.platform];
  assert(hermescPath, `hermes-compiler has no binary for ${process.platform}`);

  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
};

const checkPlatform = (platform: Platform, outputDirectory: string): void => {
  const libraryCount = checkAutolinking(platform);
  console.log(`${platform}: autolinked ${libraryCount} libraries`);

  const fileCount = runCodegen(platform, path.join(outputDirectory, 'codegen'));
  console.log(`${platform}: codegen wrote ${fileCount} files`);

  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const modulePaths = buildBundle(platform, bundlePath);
  const developmentPaths = modulePaths.filter(isDevelopmentModule);
  assert(
    developmentPaths.length === 0,
    `The ${platform} bundle contains development modules: ${developmentPaths.join(', ')}`,
  );
  console.log(`${platform}: bundled ${modulePaths.length} modules`);

  const sizeMb = compileBytecode(bundlePath) / BYTES_PER_MEGABYTE;
  console.log(`${platform}: compiled ${sizeMb.toFixed(2)} MB of bytecode`);
};

for (const platform of PLATFORMS) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tenfold-bundle-'));
  try {
    checkPlatform(platform, outputDirectory);
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
