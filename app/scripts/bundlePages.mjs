import { join } from 'node:path';
import { build } from 'esbuild';

const APP_DIR = join(import.meta.dirname, '..');
const ENDINGS = ['.tsx', '.ts', '.js'];

/** The server draws from the first script alone, and never loads a later one. */
const withoutLaterScripts = {
  name: 'without-later-scripts',
  setup: ({ onResolve }) =>
    onResolve({ filter: /^\./ }, ({ kind }) =>
      kind === 'dynamic-import' ? { external: true } : undefined,
    ),
};

/** How Metro reads the same sources for the web. */
const AS_FOR_THE_WEB = {
  alias: { 'react-native': 'react-native-web' },
  resolveExtensions: [...ENDINGS.map((ending) => `.web${ending}`), ...ENDINGS],
  mainFields: ['module', 'main'],
  loader: { '.js': 'jsx', '.png': 'empty' },
  jsx: 'automatic',
  tsconfigRaw: {},
  define: {
    __DEV__: 'false',
    'process.env.NODE_ENV': '"production"',
    'process.env.EXPO_OS': '"web"',
  },
};

/** Writes what the server needs to draw pages: the screens, for Node, and a page's inline script. */
export function bundlePages(folder) {
  const shared = { absWorkingDir: APP_DIR, bundle: true, logLevel: 'error' };
  return Promise.all([
    build({
      ...shared,
      ...AS_FOR_THE_WEB,
      entryPoints: ['pages/drawPage.js'],
      outfile: join(folder, 'drawPage.cjs'),
      platform: 'node',
      // Names are kept, for the log of a failed drawing.
      minifySyntax: true,
      minifyWhitespace: true,
      plugins: [withoutLaterScripts],
    }),
    build({
      ...shared,
      entryPoints: ['pages/beforeApp.js'],
      outfile: join(folder, 'beforeApp.js'),
      target: 'es2019',
      minify: true,
    }),
  ]);
}
