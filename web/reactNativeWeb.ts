import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import type { Plugin, PluginOption } from 'vite';

const plainExtensions = ['.mjs', '.js', '.ts', '.jsx', '.tsx', '.json'];

// Libraries keep their browser code in `.web.*` files beside the phone's.
const extensions = [
  ...plainExtensions.map(extension => `.web${extension}`),
  ...plainExtensions,
];

// Some libraries publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

const metroConventions: Plugin = {
  name: 'metro-conventions',
  config: (_config, { command }) => {
    const define = {
      __DEV__: String(command === 'serve'),
      global: 'globalThis',
    };
    return {
      define,
      // This package's `react-native` is react-native-web; dedupe gives every importer that copy.
      resolve: { dedupe: ['react-native'], extensions },
      optimizeDeps: {
        rolldownOptions: {
          moduleTypes,
          resolve: { extensions },
          transform: { define },
        },
      },
      build: { rolldownOptions: { moduleTypes } },
    };
  },
};

// Animations and gestures need their worklets compiled. Babel is slow, so it sees no other file.
const worklets = () =>
  babel({
    presets: [
      {
        preset: () => ({ plugins: ['react-native-worklets/plugin'] }),
        rolldown: {
          filter: { code: /react-native-(reanimated|gesture-handler)|worklet/ },
        },
      },
    ],
  });

/** Lets Vite build the phone app's screens for a browser. */
export const reactNativeWeb = (): PluginOption => [
  metroConventions,
  react(),
  worklets(),
];
