import BlobUtil from 'react-native-blob-util';

const { fs } = BlobUtil;

/** Contains one file per key. iOS changes the absolute path on update, so it is never stored. */
export const getAttachmentDirectory = () =>
  `${fs.dirs.DocumentDir}/attachments`;

/** Contains one directory of temporary files per key. */
export const getTempDirectory = () => `${fs.dirs.CacheDir}/temp`;

export const toPath = (fileUri: string) =>
  decodeURIComponent(fileUri.replace(/^file:\/\//, ''));

export const toFileUri = (path: string) =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

/** Creates `path` and its parents. An existing directory is not an error. */
export async function ensureDirectory(path: string) {
  try {
    await fs.mkdir(path);
  } catch (error) {
    if (!(await fs.exists(path))) {
      throw error;
    }
  }
}

/** Removes `path` recursively. A missing path is not an error. */
export async function removePath(path: string) {
  try {
    await fs.unlink(path);
  } catch (error) {
    if (await fs.exists(path)) {
      throw error;
    }
  }
}

/** Returns `directory/name` with no file at it, because `cp` and `mv` do not overwrite on iOS. */
export async function prepareDestination(directory: string, name: string) {
  const path = `${directory}/${name}`;
  await ensureDirectory(directory);
  await removePath(path);
  return path;
}

export const prepareTempDestination = (key: string, name: string) =>
  prepareDestination(`${getTempDirectory()}/${key}`, name);
