/** Mock of react-native-vision-camera and its barcode scanner. */

export const getDefaultCamera = jest.fn();

export const VisionCamera = {
  createDeviceFactory: async () => ({ getDefaultCamera }),
};

export const Camera = 'Camera';

export const isScannedCode = object => 'value' in object;

// Each output has `scan(text)`, which simulates a decoded frame.

export const useObjectOutput = ({ onObjectsScanned }) => ({
  scan: value => onObjectsScanned([{ value }]),
});

export const useBarcodeScannerOutput = ({ onBarcodeScanned }) => ({
  scan: rawValue => onBarcodeScanned([{ rawValue }]),
});
