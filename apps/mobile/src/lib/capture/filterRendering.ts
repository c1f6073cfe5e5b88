import { ImageFormat, Skia, type SkImage, type SkSurface } from '@shopify/react-native-skia';
import { MAX_FILTER_INTENSITY } from '@shortroll/contracts/filters';
import type { Size } from '@/services/types';
import { fitWithin } from '../imageSize';
import { drawFilteredPhoto, type FilterSettings } from './filterShader';

const JPEG_QUALITY = 88;
const THUMBNAIL_BOUNDS = { width: 280, height: 280 };

export function decodePhoto(jpeg: Uint8Array): SkImage {
    const photo = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(jpeg));
    if (!photo) {
        throw new Error('jpeg is not a decodable image');
    }
    return photo;
}

export function getPhotoSize(photo: SkImage): Size {
    return { width: photo.width(), height: photo.height() };
}

/** The default surface has no colour space, so a Display P3 photo would be encoded untagged. */
function createSurface({ width, height }: Size): SkSurface {
    const surface = Skia.Surface.MakeOffscreen(width, height, { colorSpace: 'display-p3' });
    if (!surface) {
        throw new Error(`cannot allocate a ${width}x${height} offscreen surface`);
    }
    return surface;
}

/** The exact file that is uploaded and that followers download. */
export function renderFilteredJpeg(photo: SkImage, settings: FilterSettings): Uint8Array {
    const size = getPhotoSize(photo);
    const surface = createSurface(size);
    drawFilteredPhoto(surface.getCanvas(), photo, size, settings);
    surface.flush();
    const jpeg = surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
    surface.dispose();
    return jpeg;
}

/** Returns one data URI per element of `filterIds`. */
export function renderFilterThumbnails(photo: SkImage, filterIds: (number | null)[]): string[] {
    const size = fitWithin(getPhotoSize(photo), THUMBNAIL_BOUNDS);
    const surface = createSurface(size);
    const uris = filterIds.map((filterId) => {
        drawFilteredPhoto(surface.getCanvas(), photo, size, {
            filterId,
            filterIntensity: MAX_FILTER_INTENSITY,
        });
        surface.flush();
        const base64 = surface.makeImageSnapshot().encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
        return `data:image/jpeg;base64,${base64}`;
    });
    surface.dispose();
    return uris;
}
