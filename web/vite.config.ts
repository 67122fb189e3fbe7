import { defineConfig } from 'vite';
import { reactNativeWeb } from './reactNativeWeb.ts';

export default defineConfig({
  plugins: [reactNativeWeb()],
  // One bundle, so that no screen needs the network to open.
  build: { chunkSizeWarningLimit: 3000 },
});
