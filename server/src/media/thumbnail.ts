import { limitAsync } from 'es-toolkit';
import sharp from 'sharp';

// An upload's stated type proves nothing, so every decoder but those for photos is switched off.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map(
    format => `VipsForeignLoad${format}`,
  ),
});
sharp.cache(false);

const edgePx = 96;
const limitInputPixels = 4096 * 4096;
const maxConcurrentDecodes = 1;

/** Returns an upright JPEG with no metadata, or null if `path` is not a photo or exceeds `limitInputPixels`. */
export const makeThumbnail = limitAsync(
  (path: string): Promise<Buffer | null> =>
    sharp(path, { limitInputPixels, autoOrient: true, failOn: 'error' })
      .resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 50 })
      .timeout({ seconds: 5 })
      .toBuffer()
      .catch(() => null),
  maxConcurrentDecodes,
);
