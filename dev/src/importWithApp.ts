import { runnerImport } from 'vite';

/**
 * Loads, in Node, a module that imports the app's source. React Native's tools
 * need `mobile/` to be a CommonJS package, so Node and Playwright misread its files.
 */
export async function importWithApp<Module>(id: string): Promise<Module> {
  const { module } = await runnerImport<Module>(id, {
    resolve: { noExternal: /^@turnout\// },
  });
  return module;
}
