import { limits } from '@turnout/contract';
import { pickers } from '@turnout/mobile/src/native/pickers';
import { writePickerFile } from './support/file-system';
import { mockPickedDocument, nativeModules } from './support/native-modules';

const { ImagePicker, ImageResizer, RNDocumentPicker, RNPermissions } =
  nativeModules;

describe('photo', () => {
  function mockResponse(response) {
    const launch = (_options, callback) => callback(response);
    ImagePicker.launchCamera.mockImplementation(launch);
    ImagePicker.launchImageLibrary.mockImplementation(launch);
  }

  test('returns null when the user cancels', async () => {
    mockResponse({ didCancel: true });
    expect(await pickers.photo('library')).toBeNull();
  });

  test('returns "denied" when the camera permission is blocked', async () => {
    RNPermissions.request.mockResolvedValue('blocked');
    expect(await pickers.photo('camera')).toBe('denied');
  });

  test.each([
    [{ errorCode: 'camera_unavailable' }, 'no_camera'],
    [{ errorCode: 'others' }, 'file_unreadable'],
    [{ assets: [] }, 'file_unreadable'],
  ])('rejects %j with reason %s', async (response, reason) => {
    mockResponse(response);
    await expect(pickers.photo('camera')).rejects.toMatchObject({ reason });
  });

  test('fills in a missing name, type and size', async () => {
    mockResponse({ assets: [{ uri: writePickerFile('a.heic', '12345') }] });
    expect(await pickers.photo('library')).toMatchObject({
      name: 'photo.jpg',
      mime: 'application/octet-stream',
      sizeBytes: 5,
    });
  });
});

describe('document', () => {
  test('returns null when the user cancels', async () => {
    RNDocumentPicker.pick.mockRejectedValue(
      Object.assign(new Error('canceled'), { code: 'OPERATION_CANCELED' }),
    );
    expect(await pickers.document()).toBeNull();
  });

  test('fills in a null name, type and size', async () => {
    mockPickedDocument({ name: null, type: null, size: null }, '12345');
    expect(await pickers.document()).toMatchObject({
      name: 'file',
      mime: 'application/octet-stream',
      sizeBytes: 5,
    });
  });

  test('strips parameters from the MIME type', async () => {
    mockPickedDocument({ type: 'text/plain; charset=utf-8' }, 'text');
    expect(await pickers.document()).toMatchObject({ mime: 'text/plain' });
  });

  test('reports an oversized file without copying it', async () => {
    const size = limits.fileBytes + 1;
    mockPickedDocument({ size }, '');
    expect(await pickers.document()).toMatchObject({ sizeBytes: size });
    expect(RNDocumentPicker.keepLocalCopy).not.toHaveBeenCalled();
  });

  test('rejects when keepLocalCopy resolves with an error status', async () => {
    mockPickedDocument({}, '');
    RNDocumentPicker.keepLocalCopy.mockResolvedValue([{ status: 'error' }]);
    await expect(pickers.document()).rejects.toMatchObject({
      reason: 'file_unreadable',
    });
  });
});

describe('shrinkPhoto', () => {
  beforeEach(() => {
    const uri = writePickerFile('resized.jpg', '123');
    ImageResizer.createResizedImage.mockResolvedValue({ uri });
  });

  test.each([
    ['IMG_1.HEIC', 'IMG_1.jpg'],
    ['scene', 'scene.jpg'],
  ])('renames %s to %s', async (name, expected) => {
    const result = await pickers.shrinkPhoto({ uri: 'file:///a', name }, 1600);
    expect(result).toMatchObject({ name: expected, mime: 'image/jpeg' });
  });

  test('requests a JPEG without upscaling or EXIF metadata', async () => {
    await pickers.shrinkPhoto({ uri: 'file:///a', name: 'a.png' }, 1600);
    const [, , , format, , , onlyScaleDown, , , keepMeta] =
      ImageResizer.createResizedImage.mock.lastCall;
    expect({ format, onlyScaleDown, keepMeta }).toEqual({
      format: 'JPEG',
      onlyScaleDown: true,
      keepMeta: false,
    });
  });
});
