import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  createTempDirectory,
  extractAll,
  findFiles,
  mobileDirectory,
  readText,
  rootDirectory,
  runReactNativeCli,
} from './support';

describe('autolinking', () => {
  const { dependencies } = JSON.parse(
    readText(mobileDirectory, 'package.json'),
  );
  const nativePackages = Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(path.join(rootDirectory, 'node_modules', name)).some(file =>
        file.endsWith('.podspec'),
      ),
  );
  let config;

  beforeAll(async () => {
    config = JSON.parse(await runReactNativeCli(['config']));
  });

  const findUnlinked = (platform: string, pathKey: string) =>
    nativePackages.filter(
      name =>
        !existsSync(
          config.dependencies[name]?.platforms[platform]?.[pathKey] ?? '',
        ),
    );

  test('finds both projects', () => {
    expect(config.project).toMatchObject({
      android: { packageName: 'org.turnout.app' },
      ios: { xcodeProject: { name: expect.stringMatching(/^Turnout\./) } },
    });
  });

  test('links every native package on Android', () => {
    expect(findUnlinked('android', 'sourceDir')).toEqual([]);
  });

  test('links every native package on iOS, except ML Kit', () => {
    expect(findUnlinked('ios', 'podspecPath')).toEqual([
      'react-native-vision-camera-barcode-scanner',
    ]);
  });
});

describe('codegen', () => {
  const outputDirectory = createTempDirectory();

  beforeAll(async () => {
    await runReactNativeCli([
      'codegen',
      '--platform=all',
      `--outputPath=${outputDirectory}`,
    ]);
  });

  function readGenerated(fileName: string) {
    const [file] = findFiles(outputDirectory, new RegExp(`/${fileName}$`));
    return readText(outputDirectory, file);
  }

  test.each([
    ['TurnoutModule.kt', 'NativeTurnoutSpec.java'],
    ['ForegroundServiceModule.kt', 'NativeForegroundServiceAndroidSpec.java'],
  ])('%s overrides every method of %s', (sourceFile, specFile) => {
    const source = readText(
      mobileDirectory,
      'android/app/src/main/java/org/turnout/app',
      sourceFile,
    );
    const expected = extractAll(
      readGenerated(specFile),
      /abstract \w+ (\w+)\(/g,
    );
    expect(extractAll(source, /override fun (\w+)/g)).toEqual(
      expect.arrayContaining(expected),
    );
  });

  test('TurnoutModule.mm implements every method of NativeTurnoutSpec', () => {
    const extractSignatures = (text: string) =>
      extractAll(text, /^- ([^;{]+)/gm).map(signature =>
        signature.replace(/\s+/g, ' ').trim(),
      );
    const [protocol] = extractAll(
      readGenerated('TurnoutSpec.h'),
      /@protocol NativeTurnoutSpec(.*?)@end/gs,
    );
    const source = readText(mobileDirectory, 'ios/Turnout/TurnoutModule.mm');
    expect(extractSignatures(source)).toEqual(
      expect.arrayContaining(extractSignatures(protocol)),
    );
  });

  test('registers TurnoutModule on iOS', () => {
    expect(readGenerated('RCTModuleProviders.mm')).toContain(
      '@"TurnoutModule": @"TurnoutModule"',
    );
  });

  test('generates the boolean that the geolocation patch reads', () => {
    expect(readGenerated('RNCGeolocationSpec/RNCGeolocationSpec.h')).toContain(
      'std::optional<bool> enableBackgroundLocationUpdates() const;',
    );
  });
});
