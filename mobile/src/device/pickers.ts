import type { PickedFile } from './files';
import type { Unsubscribe } from './unsubscribe';

/** Null means that the user cancelled; `denied` that the camera is not permitted. */
export interface Pickers {
  photo(source: 'camera' | 'library'): Promise<PickedFile | 'denied' | null>;
  document(): Promise<PickedFile | null>;
  /** An upright JPEG with no metadata, scaled down to fit `edgePx`. */
  shrinkPhoto(photo: PickedFile, edgePx: number): Promise<PickedFile>;
  /** Files dropped on the app or pasted into it, where a platform has that. */
  onDropped?(listener: (files: PickedFile[]) => void): Unsubscribe;
}
