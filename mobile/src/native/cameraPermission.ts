import { Platform } from 'react-native';
import { PERMISSIONS, request } from 'react-native-permissions';

/** Prompts unless the permission is already granted or blocked. Returns whether it is granted. */
export async function requestCameraPermission() {
  const { CAMERA } = PERMISSIONS[Platform.OS === 'ios' ? 'IOS' : 'ANDROID'];
  return (await request(CAMERA)) === 'granted';
}
