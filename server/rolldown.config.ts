import { defineConfig } from 'rolldown';
import manifest from './package.json' with { type: 'json' };

export default defineConfig({
  input: 'src/main.ts',
  platform: 'node',
  // The contract is TypeScript source, so it is bundled, along with what only it imports.
  external: Object.keys(manifest.dependencies)
    .filter(name => name !== '@turnout/contract')
    .map(name => new RegExp(`^${name}(/|$)`)),
  output: { dir: 'dist', sourcemap: true, keepNames: true },
});
