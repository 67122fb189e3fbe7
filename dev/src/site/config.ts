import { reactNativeWeb } from '@turnout/web/reactNativeWeb';
import { fileURLToPath } from 'node:url';
import {
  createLogger,
  type InlineConfig,
  type Logger,
  type Plugin,
} from 'vite';

const inDev = (path: string) =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

/** Links are cut and the server restarts on purpose here. */
function withoutProxyErrors(logger: Logger): Logger {
  return {
    ...logger,
    error(message, options) {
      if (!/proxy (socket )?error/.test(message)) {
        logger.error(message, options);
      }
    },
  };
}

/** Vite's settings for the dev site, which `npm run dev` serves and the browser tests build. */
export const siteConfig = (...plugins: Plugin[]): InlineConfig => ({
  configFile: false,
  root: inDev('.'),
  publicDir: inDev('../web/public'),
  plugins: [reactNativeWeb(), ...plugins],
  logLevel: 'warn',
  customLogger: withoutProxyErrors(
    createLogger('warn', { allowClearScreen: false }),
  ),
  server: { host: '127.0.0.1' },
  build: {
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: ['index.html', 'closed.html', 'panel.html'].map(inDev),
      checks: { pluginTimings: false },
    },
  },
});
