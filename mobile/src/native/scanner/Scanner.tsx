import {
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  VisionCamera,
  type CameraDevice,
} from 'react-native-vision-camera';
import type { ScannerProps } from '../../device/scanner';
import { requestCameraPermission } from '../cameraPermission';
import { lifecycle } from '../lifecycle';
import { useQrOutput } from './useQrOutput';

async function findCamera() {
  const cameras = await VisionCamera.createDeviceFactory();
  const camera =
    cameras.getDefaultCamera('back') ?? cameras.getDefaultCamera('front');
  if (!camera) {
    return 'no_camera';
  }
  return (await requestCameraPermission()) ? camera : 'denied';
}

export function Scanner({ onCode, onUnavailable }: ScannerProps) {
  const [camera, setCamera] = useState<CameraDevice | null>(null);
  const isActive = useSyncExternalStore(
    lifecycle.subscribe,
    lifecycle.isActive,
  );
  const output = useQrOutput(text => text && onCode(text));
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    findCamera().then(
      result =>
        typeof result === 'string'
          ? reportUnavailable(result)
          : setCamera(result),
      () => reportUnavailable('no_camera'),
    );
  }, []);

  return (
    camera && (
      <Camera
        style={StyleSheet.absoluteFill}
        device={camera}
        outputs={[output]}
        isActive={isActive}
        onError={() => onUnavailable('no_camera')}
      />
    )
  );
}
