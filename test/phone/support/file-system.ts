import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

export const sandboxDirectory = fs.mkdtempSync(
  path.join(tmpdir(), 'turnout-phone-'),
);

export function removeSandbox() {
  fs.rmSync(sandboxDirectory, { recursive: true, force: true });
}

/** Writes a file as a picker would, and returns its file: URI. */
export function writePickerFile(name: string, contents: string) {
  const filePath = path.join(sandboxDirectory, 'picker', name);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, contents);
  return pathToFileURL(filePath).href;
}

function assertMissing(filePath: string) {
  if (fs.existsSync(filePath)) {
    throw new Error(`EEXIST: ${filePath}`);
  }
}

function invokeWithCallback(operation: () => unknown, callback) {
  Promise.resolve()
    .then(operation)
    .then(
      result => callback(null, result),
      error => callback(error.message),
    );
}

/** react-native-blob-util's native module on a real directory. Like iOS, it never overwrites. */
export const createBlobUtilModule = () => ({
  getConstants: () => ({
    DocumentDir: path.join(sandboxDirectory, 'Documents'),
    CacheDir: path.join(sandboxDirectory, 'Caches'),
  }),
  exists: (filePath, callback) => callback(fs.existsSync(filePath), false),
  ls: async directory => fs.readdirSync(directory),
  async mkdir(directory) {
    assertMissing(directory);
    fs.mkdirSync(directory, { recursive: true });
  },
  unlink: (filePath, callback) =>
    invokeWithCallback(
      () => fs.rmSync(filePath, { recursive: true }),
      callback,
    ),
  stat: (filePath, callback) =>
    invokeWithCallback(
      () => ({ size: String(fs.statSync(filePath).size) }),
      callback,
    ),
  cp: (source, destination, callback) =>
    invokeWithCallback(() => {
      assertMissing(destination);
      fs.copyFileSync(source, destination);
    }, callback),
  mv: (source, destination, callback) =>
    invokeWithCallback(() => {
      assertMissing(destination);
      fs.renameSync(source, destination);
    }, callback),
  fetchBlob: jest.fn(),
  fetchBlobForm: jest.fn(),
  enableProgressReport: jest.fn(),
  cancelRequest: jest.fn(),
  presentPreview: jest.fn(async () => {}),
  actionViewIntent: jest.fn(async () => {}),
});
