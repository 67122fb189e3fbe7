import { defineConfig } from 'rolldown';

export default defineConfig({
  input: 'src/main.ts',
  platform: 'node',
  // The contract is TypeScript source, so it is bundled. Every other package is loaded from node_modules.
  external: id => /^(@|[a-z][\w-])/.test(id) && id !== '@turnout/contract',
  output: { dir: 'dist', cleanDir: true, sourcemap: true, keepNames: true },
});
