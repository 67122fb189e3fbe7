import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { extractAll, findFiles, mobileDirectory, readText } from './support';

const androidDirectory = path.join(mobileDirectory, 'android');
const mainDirectory = path.join(androidDirectory, 'app/src/main');
const packageDirectory = path.join(mainDirectory, 'java/org/turnout/app');

const manifestXml = readText(mainDirectory, 'AndroidManifest.xml');
const { application, 'uses-permission': permissions } = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
}).parse(manifestXml).manifest;

const concatenateFiles = (pattern: RegExp) =>
  findFiles(mainDirectory, pattern)
    .map(file => readText(mainDirectory, file))
    .join('\n');

test.each(['settings.gradle', 'build.gradle', 'app/build.gradle'])(
  'every path in %s exists',
  script => {
    const scriptPath = path.join(androidDirectory, script);
    const missing = extractAll(readText(scriptPath), /"(\.\.\/[^"]+)"/g).filter(
      file => !existsSync(path.resolve(path.dirname(scriptPath), file)),
    );
    expect(missing).toEqual([]);
  },
);

test('the Gradle wrapper is present', () => {
  expect(findFiles(path.join(androidDirectory, 'gradle'), /\./).sort()).toEqual(
    ['wrapper/gradle-wrapper.jar', 'wrapper/gradle-wrapper.properties'],
  );
});

test.each(findFiles(mainDirectory, /\.xml$/))('%s is well-formed', file => {
  expect(XMLValidator.validate(readText(mainDirectory, file))).toBe(true);
});

test.each(findFiles(path.dirname(mainDirectory), /\.(kt|java)$/))(
  "%s is in its package's directory of the main source set",
  file => {
    const source = readText(path.dirname(mainDirectory), file);
    const [packageName] = extractAll(source, /^package ([\w.]+)/gm);
    expect(path.dirname(file)).toBe(
      path.join('main/java', ...packageName.split('.')),
    );
  },
);

test('the manifest declares exactly the components that the sources define', () => {
  const declared = extractAll(manifestXml, /android:name="\.(\w+)"/g);
  const defined = extractAll(
    concatenateFiles(/\.kt$/),
    /^class (\w+) : \w*(?:Application|Activity|Service|Receiver)\(/gm,
  );
  expect(declared.sort()).toEqual(defined.sort());
});

test('every referenced resource is defined', () => {
  const referenced = extractAll(
    concatenateFiles(/\.(kt|xml)$/),
    /(?:[">]@|\bR\.)(\w+[/.]\w+)/g,
  ).map(reference => reference.replace('.', '/'));
  const fileResources = findFiles(path.join(mainDirectory, 'res'), /\./).map(
    file => file.replace(/-[^/]+|\.\w+$/g, ''),
  );
  const valueResources = extractAll(
    concatenateFiles(/values.*\.xml$/),
    /<(\w+ name="\w+)"/g,
  ).map(tag => tag.replace(' name="', '/'));
  expect([...fileResources, ...valueResources]).toEqual(
    expect.arrayContaining(referenced),
  );
});

test('the notification icon named in JavaScript exists', () => {
  const [icon] = extractAll(
    readText(mobileDirectory, 'src/native/notifications/tray.ts'),
    /smallIcon: '(\w+)'/g,
  );
  expect(findFiles(mainDirectory, /drawable/)).toContain(
    `res/drawable/${icon}.xml`,
  );
});

test('JavaScript defines every headless task that the service starts', () => {
  const started = extractAll(
    readText(packageDirectory, 'ForegroundService.kt'),
    /TASK_\w+ = "(\w+)"/g,
  );
  const defined = extractAll(
    readText(mobileDirectory, 'src/native/foregroundService.ts'),
    /async ([A-Z]\w+)\(\)/g,
  );
  expect(defined).toEqual(started);
});

test('each foreground service type has its permission', () => {
  const expected = application.service.foregroundServiceType
    .split('|')
    .map(type => type.replace(/[A-Z]/g, '_$&').toUpperCase())
    .map(type => `android.permission.FOREGROUND_SERVICE_${type}`);
  expect(permissions.map(({ name }) => name)).toEqual(
    expect.arrayContaining(expected),
  );
});

test('backups are disabled', () => {
  expect(application.allowBackup).toBe('false');
});

test('the app opts in to satellite networks', () => {
  expect(application['meta-data']).toContainEqual({
    name: 'android.telephony.PROPERTY_SATELLITE_DATA_OPTIMIZED',
    value: '${applicationId}',
  });
});
