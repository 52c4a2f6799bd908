import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { build, type InlineConfig, type Plugin } from 'vite';

/** The UI libraries ship their own `.web` files. The project has none. */
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const WORKLET_MODULES =
  /(src\/mobile|node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet))\/.*\.(js|tsx?)$/;
const WORKLET_SYNTAX =
  /['"]worklet['"]|useAnimated|useDerivedValue|Gesture[.(]|(run|schedule)OnUI|with(Timing|Spring|Decay)/;

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

/** Runs the Babel plugin that Reanimated requires, which Metro runs for the phone. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: WORKLET_MODULES, code: WORKLET_SYNTAX },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          retainLines: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'],
          },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result!.code!, map: null };
      },
    },
  };
}

export function createPreviewConfig(mode: 'development' | 'production'): InlineConfig {
  return {
    configFile: false,
    mode,
    root: resolvePath('preview'),
    cacheDir: resolvePath('../node_modules/.vite'),
    logLevel: 'error',
    plugins: [createWorkletsPlugin(), react()],
    define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    worker: { format: 'es' },
    optimizeDeps: {
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: { resolve: { extensions: EXTENSIONS }, plugins: [createWorkletsPlugin()] },
    },
    build: {
      reportCompressedSize: false,
      rolldownOptions: {
        input: [resolvePath('preview/index.html'), resolvePath('preview/device.html')],
      },
    },
  };
}

export async function buildPreview(outputDirectory: string): Promise<void> {
  const config = createPreviewConfig('production');
  await build({
    ...config,
    build: { ...config.build, outDir: outputDirectory, emptyOutDir: true },
  });
}
