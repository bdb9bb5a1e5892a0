/** Bundles the entry point named by the argument, and runs it on the Hermes command-line VM. */
import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { transformAsync } from '@babel/core';

const HERMES_BY_PLATFORM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermes',
  linux: 'linux64-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

const bundleEntry = async (entryPath: string): Promise<string> => {
  const { build } = await import('vite');
  const result = await build({
    configFile: false,
    logLevel: 'error',
    resolve: { alias: { '@': path.join(__dirname, '../src') } },
    build: {
      write: false,
      minify: false,
      rolldownOptions: {
        input: entryPath,
        output: { format: 'iife' },
      },
    },
  });
  assert('output' in result, 'Vite returned no bundle');
  return result.output[0].code;
};

const runEntry = async (entryPath?: string): Promise<void> => {
  assert(entryPath, 'Usage: runOnHermes.ts <entry_path>');
  const hermesPath = HERMES_BY_PLATFORM[process.platform];
  assert(hermesPath, `hermes-engine-cli has no VM for ${process.platform}`);

  // This VM predates the app's, so it needs the preset's full set of transforms.
  const transformed = await transformAsync(await bundleEntry(entryPath), {
    filename: 'bundle.js',
    configFile: false,
    presets: [
      [
        'module:@react-native/babel-preset',
        { unstable_transformProfile: 'default', enableBabelRuntime: false },
      ],
    ],
  });
  assert(transformed?.code, 'Babel returned no code');
  execFileSync(
    require.resolve(`hermes-engine-cli/${hermesPath}`),
    ['-O', '-w', '-'],
    {
      input: transformed.code,
      stdio: ['pipe', 'inherit', 'inherit'],
    },
  );
};

runEntry(process.argv[2]).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
