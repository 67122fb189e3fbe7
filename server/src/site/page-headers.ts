import helmet from 'helmet';
import type { Settings } from '../settings/settings';

/** A template's `{s}` stands for any of several subdomains. */
const getTileSource = (template: string) =>
  new URL(template).origin.replace(/\/\/[^.]*\{s\}[^.]*/, '//*');

/** The headers of the browser app's own files. */
export const createPageHeaders = ({ MAP_TILE_URL, PUBLIC_URL }: Settings) =>
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // protobufjs imports `long`, which compiles a WebAssembly module. JavaScript eval stays blocked.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web writes its styles into style elements at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: [
          "'self'",
          'blob:',
          'data:',
          ...(MAP_TILE_URL ? [getTileSource(MAP_TILE_URL)] : []),
        ],
        connectSrc: ["'self'", 'blob:', PUBLIC_URL.replace(/^http/, 'ws')],
        workerSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // Tile servers want to know the site. The path can hold an invite code.
    referrerPolicy: { policy: 'strict-origin' },
    // Set for every reply, and without binding the agency's other subdomains.
    strictTransportSecurity: false,
    xFrameOptions: { action: 'deny' },
  });
