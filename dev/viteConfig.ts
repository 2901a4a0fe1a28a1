// Builds and serves the browser preview. Its one alias chooses the renderer;
// stand-ins are passed in by preview/main.tsx.

import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin, ProxyOptions } from 'vite';

// `.web.js` selects the libraries' own browser builds.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// React Native libraries publish JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' } as const;
const APP_FILES = /packages\/mobile\/src\/.*\.tsx?$/;
const BOTTOM_SHEET_FILES = /@gorhom\/bottom-sheet\/.*\.js$/;

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

/** Reanimated finds an animated style's dependencies through this transform. */
function createWorkletsPlugin(filePatterns: RegExp[]): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: filePatterns,
        code: 'react-native-reanimated',
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx'] },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export function createViteConfig(
  mode: 'development' | 'production'
): InlineConfig {
  return {
    configFile: false,
    envDir: false,
    mode,
    root: resolvePath('preview'),
    cacheDir: resolvePath('../node_modules/.vite'),
    logLevel: 'warn',
    clearScreen: false,
    plugins: [createWorkletsPlugin([APP_FILES, BOTTOM_SHEET_FILES])],
    define: { global: 'globalThis', __DEV__: String(mode === 'development') },
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      // A cache that lacks a newly imported icon would reload the first page.
      force: true,
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: EXTENSIONS },
        // The dependency scan would pass the app's files in with their types.
        plugins: [createWorkletsPlugin([BOTTOM_SHEET_FILES])],
      },
    },
    build: {
      chunkSizeWarningLimit: 4000,
      reportCompressedSize: false,
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        checks: { moduleLevelDirective: false, pluginTimings: false },
      },
    },
  };
}

/** Serves each target under its path prefix, so the API needs no CORS. */
export function createProxy(
  targetByPrefix: Record<string, string>,
  options: ProxyOptions = {}
): Record<string, ProxyOptions> {
  return Object.fromEntries(
    Object.entries(targetByPrefix).map(([prefix, target]) => [
      `${prefix}/`,
      {
        ...options,
        target,
        ws: true,
        rewrite: (path: string) => path.slice(prefix.length),
      },
    ])
  );
}
