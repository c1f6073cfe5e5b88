import { MAX_IMAGE_PIXELS } from '@shortroll/contracts/media';
import sharp, { type Metadata } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import type { ImageProperties } from '../../db/schema/media.ts';
import { ApiError } from '../../http/ApiError.ts';

const MAX_STORED_SIDE_PIXELS = 2048;
const THUMBNAIL_SIDE_PIXELS = 400;
const THUMBHASH_SIDE_PIXELS = 32;

/** Identifiers of the EXIF, XMP and IPTC segments of a JPEG. */
const METADATA_SIGNATURES = ['Exif\0', 'http://ns.adobe.com/', 'Photoshop 3.0\0'];
const END_OF_IMAGE_MARKER = Buffer.from([0xff, 0xd9]);

// Uploads are decoded once, so the libvips operation cache would only retain memory.
sharp.cache(false);

export type ProcessedImage = { full: Buffer; thumbnail: Buffer; properties: ImageProperties };

function assertSupportedImage({ format, width, height }: Metadata): void {
    if (!['jpeg', 'png', 'webp'].includes(format)) {
        const message = `file has format ${format}; expected jpeg, png or webp`;
        throw new ApiError(415, 'UNSUPPORTED_MEDIA', message);
    }
    if (width * height > MAX_IMAGE_PIXELS) {
        const message = `file size ${width}x${height} exceeds MAX_IMAGE_PIXELS (${MAX_IMAGE_PIXELS})`;
        throw new ApiError(413, 'PAYLOAD_TOO_LARGE', message);
    }
}

/** Searches all of `bytes`, because an appended image or video can carry its own GPS tags. */
function canStoreUnchanged(bytes: Buffer, metadata: Metadata): boolean {
    return (
        metadata.format === 'jpeg' &&
        metadata.channels === 3 &&
        Math.max(metadata.width, metadata.height) <= MAX_STORED_SIDE_PIXELS &&
        bytes.subarray(-2).equals(END_OF_IMAGE_MARKER) &&
        !METADATA_SIGNATURES.some((signature) => bytes.includes(signature))
    );
}

/** Returns an upright JPEG without EXIF, XMP or IPTC. */
async function normalizeImage(
    bytes: Buffer,
): Promise<{ data: Buffer; info: { width: number; height: number } }> {
    const image = sharp(bytes, { limitInputPixels: false });
    const metadata = await image.metadata();
    assertSupportedImage(metadata);
    if (canStoreUnchanged(bytes, metadata)) {
        return { data: bytes, info: metadata };
    }
    return image
        .autoOrient()
        .resize(MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS, {
            fit: 'inside',
            withoutEnlargement: true,
        })
        .flatten({ background: 'white' })
        .jpeg({ quality: 88 })
        .toBuffer({ resolveWithObject: true });
}

function createThumbnail(jpeg: Buffer): Promise<Buffer> {
    return sharp(jpeg).resize(THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS).jpeg().toBuffer();
}

/** Decodes every scanline of `jpeg`, so it also rejects a truncated or corrupt file. */
async function createThumbhash(jpeg: Buffer): Promise<string> {
    const { data, info } = await sharp(jpeg)
        .resize(THUMBHASH_SIDE_PIXELS, THUMBHASH_SIDE_PIXELS, { fit: 'inside' })
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
    return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/** Converts an upload to its stored form, or throws a 413 or 415. */
export async function processImage(bytes: Buffer): Promise<ProcessedImage> {
    try {
        const { data, info } = await normalizeImage(bytes);
        const [thumbnail, thumbhash] = await Promise.all([
            createThumbnail(data),
            createThumbhash(data),
        ]);
        const properties = { width: info.width, height: info.height, thumbhash };
        return { full: data, thumbnail, properties };
    } catch (error) {
        throw error instanceof ApiError
            ? error
            : new ApiError(415, 'UNSUPPORTED_MEDIA', 'file is not a decodable JPEG, PNG or WebP');
    }
}
