import { Mutex } from 'es-toolkit';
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
const oneAtATime = new Mutex();

/** An upright JPEG of a couple of kilobytes, with no metadata. Null for what is no photo, or too large to decode. */
export async function makeThumbnail(path: string): Promise<Buffer | null> {
  await oneAtATime.acquire();
  return sharp(path, { limitInputPixels, autoOrient: true, failOn: 'error' })
    .resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 50 })
    .timeout({ seconds: 5 })
    .toBuffer()
    .catch(() => null)
    .finally(() => oneAtATime.release());
}
