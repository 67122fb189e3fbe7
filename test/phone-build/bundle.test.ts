import { statSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  createTempDirectory,
  readText,
  rootDirectory,
  runCommand,
  runReactNativeCli,
} from './support';

const hermesCompiler = path.join(
  rootDirectory,
  'node_modules/hermes-compiler/hermesc',
  { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[
    process.platform
  ],
  'hermesc',
);

describe.each(['android', 'ios'])('%s release bundle', platform => {
  const bundlePath = path.join(createTempDirectory(), 'index.bundle');
  let sources: string[];

  beforeAll(async () => {
    await runReactNativeCli([
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // Gradle and Xcode do not minify for Hermes.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ]);
    // Metro's virtual modules, such as __prelude__, have no absolute path.
    sources = JSON.parse(readText(`${bundlePath}.map`))
      .sources.filter(path.isAbsolute)
      .map(source => path.relative(rootDirectory, source));
  });

  test('compiles to Hermes bytecode', async () => {
    const bytecodePath = `${bundlePath}.hbc`;
    await runCommand(hermesCompiler, [
      '-O',
      '-w',
      '-emit-binary',
      `-out=${bytecodePath}`,
      bundlePath,
    ]);
    expect(statSync(bytecodePath).size).toBeGreaterThan(0);
  });

  test('contains the screens and the native adapters', () => {
    expect(sources).toEqual(
      expect.arrayContaining([
        'mobile/src/App.tsx',
        'mobile/src/native/device.ts',
      ]),
    );
  });

  test('contains nothing from dev/, test/, web/, bench/ or server/', () => {
    const forbidden = /^(dev|test|web|bench|server)\//;
    expect(sources.filter(source => forbidden.test(source))).toEqual([]);
  });

  test('contains no browser library', () => {
    const forbidden = /node_modules\/(react-native-web|react-dom|leaflet)\//;
    expect(sources.filter(source => forbidden.test(source))).toEqual([]);
  });
});

test.each(['mobile/index.js', 'dev/phone/index.js'])(
  '%s imports the polyfills first',
  entry => {
    expect(readText(rootDirectory, entry)).toMatch(/^import '\S+\/polyfills';/);
  },
);
