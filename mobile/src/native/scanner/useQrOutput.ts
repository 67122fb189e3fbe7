import { noop } from 'es-toolkit';
import type { CameraOutput } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

const barcodeFormats = ['qr-code' as const];

/** Android has no built-in QR decoder, so this output uses ML Kit. */
export function useQrOutput(onRead: (text?: string) => void): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats,
    onBarcodeScanned: codes => onRead(codes[0]?.rawValue),
    // A decoding error affects one frame only.
    onError: noop,
  });
}
