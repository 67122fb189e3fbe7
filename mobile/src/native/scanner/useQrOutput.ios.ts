import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
} from 'react-native-vision-camera';

const types = ['qr' as const];

export function useQrOutput(onRead: (text?: string) => void): CameraOutput {
  return useObjectOutput({
    types,
    onObjectsScanned: objects => onRead(objects.find(isScannedCode)?.value),
  });
}
