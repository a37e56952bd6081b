import { transformAsync } from '@babel/core';
import path from 'node:path';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const BABEL_PLUGINS = ['react-native-worklets/plugin'];

/** Applies the worklets Babel plugin to pre-bundled dependencies, which rnw() does not cover. */
function createWorkletsPlugin() {
  return {
    name: 'dependency-worklets',
    async transform(code, id) {
      const hasWorklets =
        /node_modules\/react-native-(gesture-handler|reanimated)\/.*\.js$/.test(
          id,
        ) && /worklet|useAnimated|useDerivedValue/.test(code);
      if (!hasWorklets) {
        return null;
      }
      const result = await transformAsync(code, {
        filename: id,
        configFile: false,
        babelrc: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: BABEL_PLUGINS,
      });
      return { code: result.code, map: null };
    },
  };
}

export default defineConfig({
  plugins: [
    rnw({ jsxImportSource: 'nativewind', babel: { plugins: BABEL_PLUGINS } }),
  ],
  css: { postcss: { plugins: [tailwindcss()] } },
  optimizeDeps: {
    // Pre-bundled to prevent a second optimizer pass, which reloads the page on a cold start.
    include: ['react/jsx-runtime'],
    rolldownOptions: { plugins: [createWorkletsPlugin()] },
  },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    minify: false,
    rolldownOptions: {
      input: ['index.html', 'sample-history.html'].map(fileName =>
        path.join(import.meta.dirname, fileName),
      ),
    },
  },
  clearScreen: false,
  logLevel: 'warn',
  server: { host: '127.0.0.1', strictPort: true },
});
