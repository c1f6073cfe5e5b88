import { MAX_IMAGE_PIXELS } from '@shortroll/contracts/media';
import pLimit from 'p-limit';
import sharp, { type Metadata, type OutputInfo } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import type { ImageProperties } from '../../db/schema/media.ts';
import { ApiError } from '../../http/ApiError.ts';

const MAX_STORED_SIDE_PIXELS = 2048;

/** Optimised Huffman tables would triple the encoding time. */
const JPEG_OPTIONS = { quality: 85, optimiseCoding: false };
const THUMBNAIL_SIDE_PIXELS = 400;
const THUMBHASH_SIDE_PIXELS = 32;

/** Identifiers of the EXIF, XMP and IPTC segments of a JPEG. */
const METADATA_SIGNATURES = ['Exif\0', 'http://ns.adobe.com/', 'Photoshop 3.0\0'];
const END_OF_IMAGE_MARKER = Buffer.from([0xff, 0xd9]);

// Uploads are decoded once, so the libvips operation cache would only retain memory.
sharp.cache(false);

/** Bounds memory, and leaves libuv threads free for file reads and password hashing. */
const limitDecoding = pLimit(2);

type ProcessedImage = { full: Buffer; thumbnail: Buffer; properties: ImageProperties };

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

/** Encodes an upright, opaque sRGB JPEG within MAX_STORED_SIDE_PIXELS, without metadata. */
function convertImage(bytes: Buffer): Promise<{ data: Buffer; info: OutputInfo }> {
    return sharp(bytes)
        .autoOrient()
        .resize(MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS, {
            fit: 'inside',
            withoutEnlargement: true,
        })
        .flatten({ background: 'white' })
        .jpeg(JPEG_OPTIONS)
        .toBuffer({ resolveWithObject: true });
}

function createThumbnail(bytes: Buffer): Promise<Buffer> {
    return sharp(bytes)
        .autoOrient()
        .resize(THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS)
        .jpeg()
        .toBuffer();
}

/** Decodes every scanline of `bytes`, so it also rejects a truncated or corrupt file. */
async function createThumbhash(bytes: Buffer): Promise<string> {
    const { data, info } = await sharp(bytes)
        .autoOrient()
        .resize(THUMBHASH_SIDE_PIXELS, THUMBHASH_SIDE_PIXELS, { fit: 'inside' })
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
    return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

async function createStoredImage(bytes: Buffer): Promise<ProcessedImage> {
    const metadata = await sharp(bytes, { limitInputPixels: false }).metadata();
    assertSupportedImage(metadata);
    const fullImage = canStoreUnchanged(bytes, metadata)
        ? { data: bytes, info: metadata }
        : convertImage(bytes);
    // A baseline JPEG decodes cheaply at a reduced scale, so its previews need not wait.
    const isBaselineJpeg = metadata.format === 'jpeg' && !metadata.isProgressive;
    const previewSource = isBaselineJpeg ? bytes : (await fullImage).data;
    const [{ data, info }, thumbnail, thumbhash] = await Promise.all([
        fullImage,
        createThumbnail(previewSource),
        createThumbhash(previewSource),
    ]);
    const properties = { width: info.width, height: info.height, thumbhash };
    return { full: data, thumbnail, properties };
}

export async function isDecodableImage(bytes: Buffer): Promise<boolean> {
    try {
        assertSupportedImage(await sharp(bytes).metadata());
        await limitDecoding(() => createThumbhash(bytes));
        return true;
    } catch {
        return false;
    }
}

/** Converts an upload to its stored form, or throws a 413 or 415. */
export async function processImage(bytes: Buffer): Promise<ProcessedImage> {
    try {
        return await limitDecoding(() => createStoredImage(bytes));
    } catch (error) {
        throw error instanceof ApiError
            ? error
            : new ApiError(415, 'UNSUPPORTED_MEDIA', 'file is not a decodable JPEG, PNG or WebP');
    }
}
