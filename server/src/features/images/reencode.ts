import sharp from 'sharp';
import { type Fault, fault } from '@attendance/core/contract';
import { LIMITS } from '@attendance/core/rules';

export const IMAGE_TYPE = 'image/webp';
const LONGEST_SIDE = 512;

// Uploads reach only these decoders. SVG above all stays out: it can name other files.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'].map((format) => `VipsForeignLoad${format}Buffer`),
});
sharp.cache(false);

/** A fault is returned, not thrown, so that the caller's rights are refused before their file is. */
export type Reencoded = { bytes: Buffer } | { fault: Fault };

/** The picture upright, small, and without its metadata, which can hold where a child lives. */
export async function reencode(upload: Buffer): Promise<Reencoded> {
  try {
    // Reading the header decodes nothing, so a huge picture is refused at once.
    const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
    const { width, height } = await image.metadata();
    if (width * height > LIMITS.imagePixels) {
      return { fault: fault('too_many_pixels', LIMITS.imagePixels / 1_000_000) };
    }
    const small = image
      .autoOrient()
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true });
    return { bytes: await small.webp().toBuffer() };
  } catch {
    return { fault: 'not_an_image' };
  }
}
