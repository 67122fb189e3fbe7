import { debounce, noop, union } from 'es-toolkit';
import { Platform, Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { v4 as uuid } from 'uuid';
import { localError } from '../api/errors';
import { requestTimeoutMs } from '../api/http';
import type { Download, FileStore } from '../device/files';
import {
  ensureDirectory,
  getAttachmentDirectory,
  getTempDirectory,
  prepareDestination,
  prepareTempDestination,
  removePath,
  toFileUri,
  toPath,
} from './fileSystem';

const { fs } = BlobUtil;

// A file name is limited to 255 bytes, and a code point takes up to four.
const maxStemLength = 60;

const getAttachmentPath = (key: string) => `${getAttachmentDirectory()}/${key}`;

/** The sender controls `name`, so path separators and a leading dot are replaced. */
function sanitizeFileName(name: string) {
  const safeName = name.replace(/[/\\:\p{Cc}]|^\./gu, '_');
  const extension = /\.\w{1,10}$/.exec(safeName)?.[0] ?? '';
  const stem = [...safeName.slice(0, safeName.length - extension.length)];
  return (stem.slice(0, maxStemLength).join('') || '_') + extension;
}

/** Writes the response body to `path` and returns the HTTP status. */
async function downloadToPath(path: string, download: Download) {
  const { url, headers, signal, onProgress } = download;
  const task = BlobUtil.config({
    path,
    timeout: requestTimeoutMs,
    // A redirect would forward the Authorization header to another host.
    followRedirect: false,
  }).fetch('GET', url, headers);
  const cancel = () => task.cancel();
  // The library has no read timeout on Android.
  const restartStallTimeout = debounce(cancel, requestTimeoutMs);
  task.progress((received, total) => {
    restartStallTimeout();
    onProgress?.(received, total >= 0 ? total : null);
  });
  restartStallTimeout();
  signal?.addEventListener('abort', cancel);
  if (signal?.aborted) {
    cancel();
  }
  try {
    return (await task).info().status;
  } finally {
    restartStallTimeout.cancel();
    signal?.removeEventListener('abort', cancel);
  }
}

async function listDirectory(path: string) {
  await ensureDirectory(path);
  return fs.ls(path);
}

export const files: FileStore = {
  async keep(key, file) {
    const path = await prepareDestination(getAttachmentDirectory(), key);
    await fs.cp(toPath(file.uri), path);
  },

  async download(key, download) {
    const partialPath = await prepareTempDestination(key, uuid());
    try {
      const status = await downloadToPath(partialPath, download);
      if (status === 200) {
        const path = await prepareDestination(getAttachmentDirectory(), key);
        await fs.mv(partialPath, path);
      }
      return status;
    } finally {
      await removePath(partialPath).catch(noop);
    }
  },

  async uriOf(key) {
    const path = getAttachmentPath(key);
    return (await fs.exists(path)) ? toFileUri(path) : null;
  },

  async appendTo(form, key, { name, mime }) {
    const uri = toFileUri(getAttachmentPath(key));
    form.append('file', { uri, name, type: mime });
  },

  async open(key, { name, mime }) {
    const path = await prepareTempDestination(key, sanitizeFileName(name));
    await fs.cp(getAttachmentPath(key), path);
    if (Platform.OS === 'ios') {
      // The share sheet handles the types that have no preview.
      await BlobUtil.ios
        .openDocument(path)
        .catch(() => Share.share({ url: toFileUri(path) }));
    } else {
      await BlobUtil.android.actionViewIntent(path, mime).catch(() => {
        throw localError('no_viewer');
      });
    }
  },

  async keys() {
    return union(
      await listDirectory(getAttachmentDirectory()),
      await listDirectory(getTempDirectory()),
    );
  },

  async remove(keys) {
    const paths = keys.flatMap(key => [
      getAttachmentPath(key),
      `${getTempDirectory()}/${key}`,
    ]);
    await Promise.all(paths.map(removePath));
  },
};
