import type { PickedFile } from '@turnout/mobile/src/device/files';

const opaqueType = 'application/octet-stream';

/**
 * A blob's address has our origin, so an HTML or SVG attachment opened from it
 * could read the sign-in. Without its type it can only be saved, or drawn as a bitmap.
 */
export const inertUrl = (blob: Blob): string =>
  URL.createObjectURL(blob.slice(0, blob.size, opaqueType));

export const lend = (file: File): PickedFile => ({
  uri: inertUrl(file),
  name: file.name,
  mime: file.type || opaqueType,
  sizeBytes: file.size,
});

/** A copy, which lasts even if the user then moves or edits the file. */
export async function copyOf({ uri }: PickedFile): Promise<Blob> {
  const response = await fetch(uri);
  return new Blob([await response.arrayBuffer()]);
}
