import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { limits } from '@turnout/contract';
import BlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { v4 as uuid } from 'uuid';
import { localError } from '../api/errors';
import type { PickedFile } from '../device/files';
import type { Pickers } from '../device/pickers';
import { requestCameraPermission } from './cameraPermission';
import { prepareTempDestination, toFileUri, toPath } from './fileSystem';

const jpegQuality = 80;

/** Android rejects a multipart part whose type is missing or malformed. */
const normalizeMimeType = (type?: string | null) =>
  /^[\w.+-]+\/[\w.+-]+/.exec(type ?? '')?.[0] ?? 'application/octet-stream';

/** Moves a library's output file into the temp directory, which sign-out clears, and reads its size. */
async function importTempFile(
  uri: string,
  name: string,
  mime: string,
): Promise<PickedFile> {
  const path = await prepareTempDestination(`picked-${uuid()}`, 'file');
  await BlobUtil.fs.mv(toPath(uri), path);
  const { size } = await BlobUtil.fs.stat(path);
  return { uri: toFileUri(path), name, mime, sizeBytes: Number(size) };
}

function ignoreCancellation(error: unknown): [] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

export const pickers: Pickers = {
  async photo(source) {
    if (source === 'camera' && !(await requestCameraPermission())) {
      return 'denied';
    }
    const launch = source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, assets } = await launch({
      mediaType: 'photo',
    });
    if (didCancel) {
      return null;
    }
    if (errorCode === 'permission') {
      return 'denied';
    }
    const { uri, fileName, type } = assets?.[0] ?? {};
    if (!uri) {
      throw localError(
        errorCode === 'camera_unavailable' ? 'no_camera' : 'file_unreadable',
      );
    }
    // `fileName` is a random UUID for a camera photo.
    const name = (source === 'library' && fileName) || 'photo.jpg';
    return importTempFile(uri, name, normalizeMimeType(type));
  },

  async document() {
    const [picked] = await pick().catch(ignoreCancellation);
    if (!picked) {
      return null;
    }
    const { uri, size } = picked;
    const name = picked.name || 'file';
    const mime = normalizeMimeType(picked.type);
    // The caller rejects an oversized file, so it is not copied.
    if (size && size > limits.fileBytes) {
      return { uri, name, mime, sizeBytes: size };
    }
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: 'file' }],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      throw localError('file_unreadable');
    }
    return importTempFile(copy.localUri, name, mime);
  },

  async shrinkPhoto(photo, edgePx) {
    const rotation = 0;
    const outputPath = null;
    const keepMetadata = false;
    const { uri } = await ImageResizer.createResizedImage(
      photo.uri,
      edgePx,
      edgePx,
      'JPEG',
      jpegQuality,
      rotation,
      outputPath,
      keepMetadata,
      { mode: 'contain', onlyScaleDown: true },
    );
    return importTempFile(
      uri,
      photo.name.replace(/(\.\w+)?$/, '.jpg'),
      'image/jpeg',
    );
  },
};
