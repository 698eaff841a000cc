import sharp from 'sharp';
import { ApiError } from '../http/ApiError';

const MAX_INPUT_PIXELS = 50_000_000;
const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 85;

// Uploads are untrusted, so only these decoders ever read them. That also refuses SVG.
const SIGNATURES = [Buffer.from('ffd8ff', 'hex'), Buffer.from('89504e470d0a1a0a', 'hex')];

/** Decodes a JPEG or PNG and encodes it again as an upright JPEG without any metadata. */
export async function sanitizeImage(image: Buffer): Promise<Buffer> {
  if (!SIGNATURES.some((signature) => signature.equals(image.subarray(0, signature.length)))) {
    throw new ApiError(400, 'invalid_image', 'file must be a JPEG or PNG image');
  }
  try {
    return await sharp(image, { limitInputPixels: MAX_INPUT_PIXELS })
      .autoOrient()
      .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } catch (cause) {
    const message = `file is corrupt or has more than ${MAX_INPUT_PIXELS} pixels`;
    throw new ApiError(400, 'invalid_image', message, { cause });
  }
}
