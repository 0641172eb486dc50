import { transformFileAsync } from '@babel/core';
import { build, type BuildOptions, type Plugin } from 'esbuild';

const CALLER = {
  name: 'metro',
  bundler: 'metro',
  platform: 'android',
  engine: 'hermes',
  isDev: false,
  supportsStaticESM: true,
};

/** The app's own Babel preset in production, with the profile for a Hermes that has no classes or block scope. */
const asInARelease: Plugin = {
  name: 'babel',
  setup: ({ onLoad }) =>
    onLoad({ filter: /\.[cm]?[jt]s$/ }, async ({ path }) => {
      const result = await transformFileAsync(path, {
        configFile: false,
        envName: 'production',
        caller: CALLER,
        presets: [
          ['babel-preset-expo', { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false }],
        ],
      });
      return { contents: result?.code ?? '' };
    }),
};

async function bundle(entry: string, options: BuildOptions): Promise<string> {
  const { outputFiles } = await build({ entryPoints: [entry], bundle: true, ...options, write: false });
  return outputFiles[0].text;
}

export const bundleForNode = (entry: string): Promise<string> => bundle(entry, { platform: 'node' });

export const bundleForHermes = (entry: string): Promise<string> =>
  bundle(entry, {
    plugins: [asInARelease],
    inject: ['scripts/hermes/newerHermes.ts'],
    alias: { 'node:vm': './scripts/hermes/vm.ts' },
    // Keeps `let` out of esbuild's own helpers, whose closures need block scope.
    supported: { 'const-and-let': false },
  });
