import { refusal } from '@porchlight/domain/core/refusal';
import { PHOTO_LIMITS } from '@porchlight/domain/photos/photo';
import sharp from 'sharp';

export const notAPhoto = refusal(400, 'not_a_photo', 'That isn’t a photo that can be read. Use a JPEG, PNG or WebP.');
export const photoTooLarge = refusal(413, 'photo_too_large', 'A photo can be up to 10 MB and 50 megapixels.');

/** sharp calls AVIF "heif". It would also draw an SVG, which is a document and no photo. */
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

function refuse(): never {
  throw notAPhoto();
}

/** A fresh JPEG of the pixels alone, the right way up. Nothing else survives, such as where it was taken. */
export async function cleanPhoto(bytes: Buffer): Promise<Buffer> {
  if (bytes.length > PHOTO_LIMITS.bytes) throw photoTooLarge();
  if (bytes.length === 0) refuse();
  const { format, width, height } = await sharp(bytes, { limitInputPixels: false }).metadata().catch(refuse);
  if (!FORMATS.includes(format)) refuse();
  if (width * height > PHOTO_LIMITS.pixels) throw photoTooLarge();
  // Some phones write JPEGs that draw a harmless warning, which sharp would fail on by default.
  return sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(PHOTO_LIMITS.longestSide, PHOTO_LIMITS.longestSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(refuse);
}
