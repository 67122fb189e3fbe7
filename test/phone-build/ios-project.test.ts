import { existsSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import { expect, test } from 'vitest';
import xcode from 'xcode';
import {
  extractAll,
  findFiles,
  mobileDirectory,
  readText,
  rootDirectory,
} from './support';

const iosDirectory = path.join(mobileDirectory, 'ios');
const sourceDirectory = path.join(iosDirectory, 'Turnout');
const projectPath = path.join(
  iosDirectory,
  'Turnout.xcodeproj/project.pbxproj',
);
const { objects } = xcode.project(projectPath).parseSync().hash.project;
const xcconfig = readText(iosDirectory, 'Turnout.xcconfig');
const infoPlist = plist.parse(readText(sourceDirectory, 'Info.plist'));

/** The parser stores each comment as a string beside its object. */
const getObjects = (type: string) =>
  Object.values(objects[type]).filter(value => typeof value === 'object');

const getBuildPhasePaths = (type: string) =>
  getObjects(type)
    .flatMap(phase => phase.files)
    .map(({ value }) => objects.PBXBuildFile[value].fileRef)
    .map(fileRef => objects.PBXFileReference[fileRef].path);

const findMissing = (files: string[], directory = iosDirectory) =>
  files.filter(file => !existsSync(path.resolve(directory, file)));

const getBuildSetting = (name: string) =>
  extractAll(xcconfig, new RegExp(`^${name} = (.+)`, 'gm'))[0];

test('every path in the Podfile exists', () => {
  const paths = extractAll(
    readText(iosDirectory, 'Podfile'),
    /'(\.\.\/[^']+)'/g,
  );
  expect(findMissing(paths)).toEqual([]);
});

test('every permission handler in the Podfile exists', () => {
  const [handlers] = extractAll(
    readText(iosDirectory, 'Podfile'),
    /setup_permissions\(%w\[(.+)\]\)/g,
  );
  const handlerDirectory = path.join(
    rootDirectory,
    'node_modules/react-native-permissions/ios',
  );
  expect(findMissing(handlers.split(' '), handlerDirectory)).toEqual([]);
});

test('every object ID in the Xcode project is defined', () => {
  const referenced = extractAll(readText(projectPath), /\b([0-9A-F]{24})\b/g);
  const defined = Object.values(objects).flatMap(Object.keys);
  expect(defined).toEqual(expect.arrayContaining(referenced));
});

test('every file in the Xcode project exists, except build and CocoaPods output', () => {
  const paths = getObjects('PBXFileReference')
    .filter(file => file.sourceTree !== 'BUILT_PRODUCTS_DIR')
    .map(file => file.path)
    .filter(file => !file.includes('Target Support Files'));
  expect(findMissing(paths)).toEqual([]);
});

test('the target compiles every source file', () => {
  const expected = findFiles(sourceDirectory, /\.(swift|mm?)$/).map(
    file => `Turnout/${file}`,
  );
  expect(getBuildPhasePaths('PBXSourcesBuildPhase').sort()).toEqual(
    expected.sort(),
  );
});

test.each(['Images.xcassets', 'PrivacyInfo.xcprivacy', 'alarm.wav'])(
  'the target bundles %s',
  resource => {
    const paths = getBuildPhasePaths('PBXResourcesBuildPhase');
    expect(paths.map(file => path.basename(file))).toContain(resource);
  },
);

test.each(findFiles(sourceDirectory, /(icon|image)set\/Contents\.json$/))(
  'every image in %s exists',
  file => {
    const { images } = JSON.parse(readText(sourceDirectory, file));
    const directory = path.join(sourceDirectory, path.dirname(file));
    const fileNames = images.map(image => image.filename);
    expect(findMissing(fileNames, directory)).toEqual([]);
  },
);

test('the privacy manifest declares no tracking', () => {
  const manifest = plist.parse(
    readText(sourceDirectory, 'PrivacyInfo.xcprivacy'),
  );
  expect(manifest.NSPrivacyTracking).toBe(false);
});

test('Info.plist enables background location', () => {
  expect(infoPlist.UIBackgroundModes).toContain('location');
});

test.each(['Camera', 'LocationWhenInUse', 'PhotoLibrary'])(
  'Info.plist has a usage description for %s',
  permission => {
    expect(infoPlist[`NS${permission}UsageDescription`]).toMatch(/\w/);
  },
);

test('the version matches package.json', () => {
  const { version } = JSON.parse(readText(mobileDirectory, 'package.json'));
  expect(getBuildSetting('MARKETING_VERSION')).toBe(version);
});

test.each(['CRITICAL_ALERTS', 'SATELLITE'])('%s defaults to NO', name => {
  expect(getBuildSetting(name)).toBe('NO');
});

test.each([
  ['NO', 'NO'],
  ['YES', 'NO'],
  ['NO', 'YES'],
  ['YES', 'YES'],
])(
  'CRITICAL_ALERTS=%s and SATELLITE=%s select matching entitlements',
  (criticalAlerts, satellite) => {
    const file = getBuildSetting(`ENTITLEMENTS_${criticalAlerts}_${satellite}`);
    const entitlements = plist.parse(readText(iosDirectory, file));
    const toFlag = (key: string) =>
      `com.apple.developer.${key}` in entitlements ? 'YES' : 'NO';
    expect({
      timeSensitive: toFlag('usernotifications.time-sensitive'),
      criticalAlerts: toFlag('usernotifications.critical-alerts'),
      satellite: toFlag('networking.carrier-constrained.appcategory'),
    }).toEqual({ timeSensitive: 'YES', criticalAlerts, satellite });
  },
);
